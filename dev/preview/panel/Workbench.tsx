import { useEffect, useRef, useState } from 'react';
import type { PhoneControls } from '../protocol';
import DeviceSection from './DeviceSection';
import PushSection from './PushSection';
import ScannerSection from './ScannerSection';
import SignInSection from './SignInSection';
import { usePanelState } from './usePanelState';
import './workbench.css';
import WorkerSection from './WorkerSection';

/** Another host name has its own storage and cookies, so it acts as another phone. */
const SECOND_PHONE_URL = `http://second.localhost:${location.port}`;

export default function Workbench() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PhoneControls>();
  const { state, error, refresh } = usePanelState();

  useEffect(() => {
    const readControls = () =>
      setControls(frame.current?.contentWindow?.phoneControls);
    window.addEventListener('phoneready', readControls);
    return () => window.removeEventListener('phoneready', readControls);
  }, []);

  return (
    <div className="workbench">
      <div className="phone">
        <iframe ref={frame} title="Phone" src="/" />
      </div>
      <aside aria-label="Development panel">
        <header>
          <h1>Seamline preview</h1>
          <a href={SECOND_PHONE_URL} target="_blank" rel="noreferrer">
            Open a second phone
          </a>
        </header>
        {error && <p role="alert">{error}</p>}
        {state && controls && (
          <div className="columns">
            <div>
              <SignInSection logins={state.logins} codes={state.codes} />
              <ScannerSection
                controls={controls}
                suggestedCode={state.unassignedProductId}
              />
              <DeviceSection controls={controls} />
            </div>
            <div>
              <WorkerSection jobs={state.jobs} onChange={refresh} />
              <PushSection
                controls={controls}
                notification={state.notification}
              />
            </div>
          </div>
        )}
      </aside>
    </div>
  );
}
