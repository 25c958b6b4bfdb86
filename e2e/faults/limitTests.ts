import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import times from 'lodash/times';
import { createIdempotencyHeaders } from '../../dev/worker/createIdempotencyHeaders';
import type { FormContent } from '../../dev/worker/sampleForm';
import type { WorkerSimulator } from '../../dev/worker/WorkerSimulator';
import * as api from '../../src/shared/api';
import { Workshop } from '../support/Workshop';
import { createPng } from './images';
import { capMemory, listApiWorkerPids, readMemoryMebibytes } from './processes';
import type { Site } from './Site';

const MEBIBYTE = 2 ** 20;
/** Most of it is for the stacks of new threads. It is far less than any body below would take. */
const REFUSAL_HEADROOM_MEBIBYTES = 128;
/** A 50-megapixel image takes 191 MiB decoded. */
const DECODING_HEADROOM_MEBIBYTES = 320;
const MAX_RETAINED_MEBIBYTES = 100;
const OPTIONS = { timeout: api.REQUEST_TIMEOUT_MS };

const MULTIPART_HEADERS = { 'Content-Type': 'multipart/form-data; boundary=x' };
const PHOTO_PART_HEAD =
  '--x\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n';
const FORM_PART_HEAD =
  '--x\r\nContent-Disposition: form-data; name="form"\r\n\r\n';

function* generateEndlessBody(head: string): Generator<Buffer> {
  yield Buffer.from(head);
  const padding = Buffer.alloc(MEBIBYTE / 16, ' ');
  while (true) {
    yield padding;
  }
}

/** Sends a body that never ends, so a response proves that the server stopped at the limit. */
async function postEndlessBody(
  url: string,
  headers: Record<string, string>,
  head: string,
): Promise<api.ApiError> {
  const request = createRequest(url, {
    method: 'POST',
    agent: false,
    headers: {
      Connection: 'keep-alive',
      ...createIdempotencyHeaders(),
      ...headers,
    },
  });
  const body = Readable.from(generateEndlessBody(head));
  body.pipe(request);
  try {
    const response: IncomingMessage = (await once(request, 'response'))[0];
    const errorBody = (await json(response)) as api.ErrorBody;
    return new api.ApiError(response.statusCode ?? null, errorBody);
  } finally {
    body.destroy();
    request.destroy();
  }
}

export function registerLimitTests(site: Site): void {
  describe('under a memory cap', () => {
    let workshop: Workshop;
    let employee: api.Employee;
    let worker: WorkerSimulator;
    let row: api.ProductRow;
    let pids: number[];

    const capApiMemory = (headroomMebibytes: number) =>
      Promise.all(pids.map(pid => capMemory(pid, headroomMebibytes)));
    const readResidentSize = () =>
      Math.max(...pids.map(pid => readMemoryMebibytes(pid, 'VmRSS')));

    before(async () => {
      workshop = await Workshop.create(site.stack, site.adminClient);
      employee = await workshop.createEmployee();
      worker = await workshop.getWorker(employee);
      row = await workshop.createJob(employee);
      pids = listApiWorkerPids(site.stack.api);
      await capApiMemory(REFUSAL_HEADROOM_MEBIBYTES);
    });

    after(() => workshop.disconnectWorkers());

    const framings = {
      chunked: {},
      declared: { 'Content-Length': String(10 * 2 ** 30) },
    };
    for (const [framing, headers] of Object.entries(framings)) {
      test(`a ${framing} JSON body is refused at 1 MB`, OPTIONS, async () => {
        const error = await postEndlessBody(
          `${site.stack.apiUrl}/auth/code`,
          { 'Content-Type': 'application/json', ...headers },
          '{',
        );

        assert.equal(error.status, 413);
        assert.match(error.message, /\b1 MB/);
      });
    }

    const uploads = [
      ['a chunked photo', framings.chunked, PHOTO_PART_HEAD, /\b20 MB/],
      ['a chunked form part', framings.chunked, FORM_PART_HEAD, /\b1 MB/],
      ['a declared upload', framings.declared, PHOTO_PART_HEAD, /\b241 MB/],
    ] as const;
    for (const [name, headers, head, limit] of uploads) {
      test(`${name} is refused at its limit`, OPTIONS, async () => {
        const error = await postEndlessBody(
          `${site.stack.apiUrl}/worker/jobs/${row.job?.id}/form`,
          {
            ...api.getAuthorizationHeaders(worker.token),
            ...MULTIPART_HEADERS,
            ...headers,
          },
          head,
        );

        assert.equal(error.status, 413);
        assert.match(error.message, limit);
      });
    }

    const submitForm = (form: Partial<FormContent>) =>
      worker.submitForm(row.id, form);
    const measurement = { name: 'Chest', value: 1, unit: 'cm' } as const;
    const oversizedRequests: [number, string, () => Promise<unknown>][] = [
      [
        50,
        'megapixels',
        () => submitForm({ photos: [createPng(10_000, 5_001)] }),
      ],
      [
        65_535,
        'pixels on an edge',
        () => submitForm({ photos: [createPng(1, 50_000_000)] }),
      ],
      [
        12,
        'photos',
        () => submitForm({ photos: times(13, () => createPng(8, 8)) }),
      ],
      [
        100,
        'measurements',
        () => submitForm({ measurements: times(101, () => measurement) }),
      ],
      [50, 'alterations', () => submitForm({ alterations: times(51, String) })],
      [
        5_000,
        'characters of notes',
        () => submitForm({ notes: 'x'.repeat(5_001) }),
      ],
      [
        5_000,
        'characters of instructions',
        () => workshop.createProduct({ instructions: 'x'.repeat(5_001) }),
      ],
      [
        120,
        'characters in a name',
        () => workshop.createEmployee({ name: 'x'.repeat(121) }),
      ],
      [1_000, 'garments', () => workshop.createProducts(1_001)],
    ];
    for (const [limit, unit, sendRequest] of oversizedRequests) {
      test(`more than ${limit} ${unit} are refused`, OPTIONS, () =>
        assert.rejects(sendRequest, {
          status: 422,
          message: new RegExp(`\\b${limit}\\b`),
        }),
      );
    }

    test('a photo that does not fit in memory can be retried', async () => {
      await assert.rejects(submitForm({ photos: [createPng(10_000, 5_000)] }), {
        status: 503,
      });
    });

    test('the refusals stored nothing', async () => {
      assert.deepEqual(await workshop.getRow(row.id), row);
    });

    test('photos of 50 megapixels are stored and their memory is released', async t => {
      const sizeBefore = readResidentSize();
      await capApiMemory(DECODING_HEADROOM_MEBIBYTES);

      const { status } = await submitForm({
        photos: [createPng(10_000, 5_000), createPng(7_071, 7_071)],
      });

      const sizeAfter = readResidentSize();
      const peakSize = Math.max(
        ...pids.map(pid => readMemoryMebibytes(pid, 'VmHWM')),
      );
      t.diagnostic(
        `MiB resident: ${sizeBefore} before, ${peakSize} at the peak, ${sizeAfter} after`,
      );
      assert.equal(status, 'completed');
      assert.ok(sizeAfter - sizeBefore < MAX_RETAINED_MEBIBYTES);
    });
  });
}
