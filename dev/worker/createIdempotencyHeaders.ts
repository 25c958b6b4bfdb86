import { randomUUID } from 'node:crypto';

export function createIdempotencyHeaders(): { 'Idempotency-Key': string } {
  return { 'Idempotency-Key': randomUUID() };
}
