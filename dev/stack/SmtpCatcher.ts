import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { Emitter } from '../fakes/Emitter';
import { LOOPBACK_HOST } from './ports';
import { waitUntil } from './waitUntil';

export interface CaughtEmail {
  recipient: string;
  subject: string;
  text: string;
  /** The six-digit sign-in code, if the text holds one. */
  code: string | null;
  receivedAt: string;
}

/** An SMTP server on loopback that keeps every message in memory. */
export class SmtpCatcher {
  readonly emails: CaughtEmail[] = [];
  readonly arrivals = new Emitter<CaughtEmail>();
  /** Chosen by the first `start` and kept by later ones. */
  port = 0;
  private server: SMTPServer | null = null;

  async start(): Promise<void> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, session, callback) => {
        buffer(stream)
          .then(data => this.recordEmail(session.envelope.rcptTo[0], data))
          .then(() => callback(), callback);
      },
    });
    // A client that is killed in mid-session raises an error event.
    this.server.on('error', error => console.warn(`SMTP: ${error.message}`));
    const listener = this.server.listen(this.port, LOOPBACK_HOST);
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    const server = this.server;
    this.server = null;
    await new Promise<void>(resolve =>
      server ? server.close(resolve) : resolve(),
    );
  }

  /** Runs `requestCode` and resolves with the next code that is sent to `recipient`. */
  async catchCode(
    recipient: string,
    requestCode: () => Promise<unknown>,
  ): Promise<string> {
    const startIndex = this.emails.length;
    const address = recipient.trim().toLowerCase();
    await requestCode();
    return waitUntil(
      `a sign-in code for ${address}`,
      () =>
        this.emails.slice(startIndex).find(email => email.recipient === address)
          ?.code,
    );
  }

  private async recordEmail(
    recipient: { address: string } | undefined,
    data: Buffer,
  ): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(data);
    const email: CaughtEmail = {
      recipient: recipient?.address.toLowerCase() ?? '',
      subject,
      text,
      code: text.match(/\b\d{6}\b/)?.[0] ?? null,
      receivedAt: new Date().toISOString(),
    };
    this.emails.push(email);
    this.arrivals.emit(email);
  }
}
