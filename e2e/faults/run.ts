import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';
import { registerLimitTests } from './limitTests';
import { registerOutageTests } from './outageTests';
import { registerRaceTests } from './raceTests';
import { Site } from './Site';

const SUITE_TIMEOUT_MS = 15 * 60_000;
const LOG_PATH = path.join(PROJECT_DIRECTORY, 'test-results/faults.log');
const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+/;
const PAIRING_CODE_PATTERN = /(?<![\w-])[0-9A-Z]{4}(-[0-9A-Z]{4}){2}(?![\w-])/;

describe('faults', { timeout: SUITE_TIMEOUT_MS }, () => {
  const site = new Site();

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => site.stop().finally(() => process.exit(1)));
  }

  before(() => site.start());

  after(async () => {
    await site.stop();
    mkdirSync(path.dirname(LOG_PATH), { recursive: true });
    writeFileSync(LOG_PATH, site.logLines.join('\n'));
  });

  registerOutageTests(site);
  registerRaceTests(site);
  // Last, because the API processes keep their memory cap.
  registerLimitTests(site);

  test('the logs hold no code, token or secret', () => {
    const { smtp, environment } = site.stack;
    const secrets = [
      ...smtp.emails.map(({ code }) => code),
      environment.JWT_SECRET,
    ];
    const patterns = [
      JWT_PATTERN,
      PAIRING_CODE_PATTERN,
      new RegExp(`\\b(${secrets.join('|')})\\b`),
    ];

    assert.ok(site.logLines.some(line => line.includes('POST /auth/verify')));
    assert.deepEqual(
      site.logLines.filter(line => patterns.some(item => item.test(line))),
      [],
    );
  });
});
