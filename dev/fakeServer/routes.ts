import type {
  FormDetail,
  JobWriteResult,
  Notification,
  ProductDetail,
  ProductPage,
  SignInResult,
  Staff,
  User,
  WorkingSet,
} from '../../src/shared/api';
import type { JobAction } from '../../src/shared/domain';
import { buildWorkingSet } from './buildWorkingSet';
import { HttpError, requireFound, type FakeWorkshop } from './FakeWorkshop';

export const FAKE_SIGN_IN_CODE = '481902';
export const FAKE_TOKEN = 'fake-token';

export interface FakeRequest {
  /** The method and path, such as `GET /staff`. */
  route: string;
  /** The path segments that matched a `*` of the route's pattern. */
  parameters: string[];
  query: URLSearchParams;
  body: Record<string, unknown>;
  idempotencyKey: string;
}

/** Returns the JSON body, or throws `HttpError`. */
export type RouteHandler = (request: FakeRequest) => unknown;

/** Returns the routes of the daily work, by pattern. Tests add others with `FakeServer.setRoute`. */
export function createRoutes(
  workshop: FakeWorkshop,
): Record<string, RouteHandler> {
  return {
    'GET /health': () => ({ status: 'ok' }),
    'POST /auth/code': () => null,
    'POST /auth/verify': ({ body }): SignInResult => {
      if (body.code !== FAKE_SIGN_IN_CODE) {
        throw new HttpError(400, 'invalid_code');
      }
      return { token: FAKE_TOKEN, user: workshop.user };
    },
    'POST /auth/sign-out': () => null,
    'GET /auth/me': (): User => workshop.user,
    'GET /staff': (): Staff => workshop.staff,
    'GET /working-set': (): WorkingSet =>
      buildWorkingSet(
        [...workshop.rows.values()].filter(row => !row.cancelledAt),
      ),
    'GET /products': (): ProductPage => ({ rows: [], nextCursor: null }),
    'GET /product': ({ query }): ProductDetail => ({
      row: workshop.getRow(query.get('id') ?? ''),
      createdAt: new Date().toISOString(),
      events: [],
    }),
    'GET /forms/*': ({ parameters: [formId = ''] }): FormDetail =>
      requireFound(workshop.forms.get(formId)),
    'GET /photos/*': ({ parameters: [key] }) => key,
    'GET /notifications': (): Notification[] => workshop.notifications,
    'POST /notifications/read': ({ body }) => {
      workshop.notifications = workshop.notifications.map(notification => ({
        ...notification,
        read:
          notification.read || (body.ids as string[]).includes(notification.id),
      }));
      return null;
    },
    'POST /jobs': ({ body, idempotencyKey }): JobWriteResult => {
      const { jobId, productId, ...fields } = body;
      return workshop.writeJob({
        idempotencyKey,
        productId: String(productId),
        jobId: String(jobId),
        baseVersion: 0,
        action: { type: 'assign', ...fields } as JobAction,
      });
    },
    'POST /jobs/*/*': ({
      parameters: [jobId = '', type],
      body: { baseVersion, ...fields },
      idempotencyKey,
    }): JobWriteResult => {
      const row = [...workshop.rows.values()].find(
        ({ job }) => job?.id === jobId,
      );
      return workshop.writeJob({
        idempotencyKey,
        productId: requireFound(row).id,
        jobId,
        baseVersion: Number(baseVersion),
        action: { type, ...fields } as JobAction,
      });
    },
  };
}
