import { createRoot } from 'react-dom/client';

const MAX_PHONE_WIDTH = 700;

// A wide window shows the panel and loads this page again in a phone-sized
// frame, so the app's window dimensions and modals are those of a phone.
const loadRoot =
  window.innerWidth <= MAX_PHONE_WIDTH
    ? () => import('./Phone')
    : () => import('./panel/Workbench');

void loadRoot().then(({ default: Root }) =>
  createRoot(document.getElementById('root') as HTMLElement).render(<Root />),
);
