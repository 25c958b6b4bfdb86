import type { PanelState } from '../protocol';
import CopyButton from './CopyButton';

type Props = Pick<PanelState, 'logins' | 'codes'>;

export default function SignInSection({ logins, codes }: Props) {
  return (
    <section>
      <h2>E-mailed codes</h2>
      {codes.length === 0 && <p>Tap “Send code”, and the code appears here.</p>}
      <ul aria-live="polite">
        {codes.map(({ recipient, code, receivedAt }) => (
          <li key={recipient + receivedAt}>
            <div>
              <strong className="code">{code}</strong>
              <small>
                {recipient} · {new Date(receivedAt).toLocaleTimeString()}
              </small>
            </div>
            <CopyButton text={code} />
          </li>
        ))}
      </ul>
      <h2>Logins</h2>
      <ul>
        {logins.map(({ email, description }) => (
          <li key={email}>
            <div>
              <strong>{email}</strong>
              <small>{description}</small>
            </div>
            <CopyButton text={email} />
          </li>
        ))}
      </ul>
    </section>
  );
}
