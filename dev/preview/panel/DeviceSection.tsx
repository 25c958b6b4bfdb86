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
  const [textSizePercent, setTextSizePercent] = usePhoneSetting(
    controls,
    'textSizePercent',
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
      <Choice
        label="Text size"
        labelsByValue={{ 100: '100%', 130: '130%', 200: '200%' }}
        value={textSizePercent}
        onChange={setTextSizePercent}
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
