import type { PhoneControls } from '../protocol';
import Choice from './Choice';
import { usePhoneSetting } from './usePhoneSetting';

interface Props {
  controls: PhoneControls;
}

export default function DeviceSection({ controls }: Props) {
  const [networkMode, setNetworkMode] = usePhoneSetting(
    controls,
    'networkMode',
  );
  return (
    <section>
      <h2>Phone</h2>
      <Choice
        label="Network"
        labelsByValue={{
          online: 'Online',
          airplane: 'Airplane mode',
          unreachable: 'No server',
        }}
        value={networkMode}
        onChange={setNetworkMode}
      />
      <label>
        <input
          type="checkbox"
          onChange={event => controls.setForeground(!event.target.checked)}
        />
        App is in the background
      </label>
    </section>
  );
}
