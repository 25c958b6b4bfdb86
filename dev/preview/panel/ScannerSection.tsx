import { useState, type FormEvent } from 'react';
import type { PhoneControls } from '../protocol';
import Choice from './Choice';
import { usePhoneSetting } from './usePhoneSetting';

interface Props {
  controls: PhoneControls;
  suggestedCode: string | null;
}

export default function ScannerSection({ controls, suggestedCode }: Props) {
  const [typedCode, setTypedCode] = useState<string>();
  const [hint, setHint] = useState('');
  const [permission, setPermission] = usePhoneSetting(
    controls,
    'cameraPermission',
  );
  const code = typedCode ?? suggestedCode ?? '';

  function scanCode(event: FormEvent) {
    event.preventDefault();
    setHint(controls.isScanning() ? '' : 'Open Scan on the phone first.');
    controls.scanCode(code);
  }

  return (
    <section>
      <h2>Scanner</h2>
      <form onSubmit={scanCode}>
        <input
          aria-label="QR code content"
          placeholder="Product ID"
          required
          value={code}
          onChange={event => setTypedCode(event.target.value)}
        />
        <button className="primary">Scan</button>
      </form>
      {hint && <p role="alert">{hint}</p>}
      <Choice
        label="Camera permission"
        labelsByValue={{
          granted: 'Granted',
          denied: 'Denied',
          blocked: 'Blocked',
        }}
        value={permission}
        onChange={setPermission}
      />
    </section>
  );
}
