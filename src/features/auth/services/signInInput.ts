import { normalizeDigits } from '../../../shared/domain';

export const CODE_LENGTH = 6;

const SERVER_ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?((?:[\p{L}\d.-]+|\[[\da-f:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/iu;

export type ServerAddressResult =
  { serverUrl: string } | { problem: 'invalid' | 'insecure' };

/** Returns one spelling for each address, because the stored queue is keyed by it. HTTPS is the default scheme. */
export function parseServerAddress(
  input: string,
  allowsHttp: boolean,
): ServerAddressResult {
  const [, scheme = 'https', host, path] =
    SERVER_ADDRESS_PATTERN.exec(input.trim()) ?? [];
  if (!host) {
    return { problem: 'invalid' };
  }
  const origin = `${scheme}://${host}`.toLowerCase();
  if (origin.startsWith('http:') && !allowsHttp) {
    return { problem: 'insecure' };
  }
  return { serverUrl: origin + path };
}

/** Returns null unless `input` has the outline of an address; the server judges the rest. */
export function parseEmail(input: string): string | null {
  const email = input.trim().toLowerCase();
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email) ? email : null;
}

/** Keeps the digits of a typed or pasted code. */
export function parseCode(input: string): string {
  return normalizeDigits(input).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
