import {
  createApiClient,
  requestCode,
  verifyCode,
  type SignInResult,
} from '../../src/shared/api';
import type { Stack } from './startStack';

/** Signs in through the API with an e-mailed code. */
export async function signIn(
  stack: Stack,
  email: string,
): Promise<SignInResult> {
  const client = createApiClient({ serverUrl: stack.apiUrl });
  const code = await stack.smtp.catchCode(email, () =>
    requestCode({ client, body: { email } }),
  );
  return (await verifyCode({ client, body: { email, code } })).data;
}
