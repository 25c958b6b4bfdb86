import type { PanelState, PhoneControls } from '../protocol';
import { usePhoneSetting } from './usePhoneSetting';

interface Props {
  controls: PhoneControls;
  notification: PanelState['notification'];
}

export default function PushSection({ controls, notification }: Props) {
  const [failsRegistration, setFailsRegistration] = usePhoneSetting(
    controls,
    'failsPushRegistration',
  );
  return (
    <section>
      <h2>Push</h2>
      <button
        type="button"
        disabled={!notification}
        onClick={() =>
          controls.emitJobCompleted({
            ...notification,
            id: crypto.randomUUID(),
            read: false,
          })
        }
      >
        {notification
          ? `Send job_completed for ${notification.productId}`
          : 'No form awaits review'}
      </button>
      <label>
        <input
          type="checkbox"
          checked={failsRegistration}
          onChange={event => setFailsRegistration(event.target.checked)}
        />
        Registration fails
      </label>
    </section>
  );
}
