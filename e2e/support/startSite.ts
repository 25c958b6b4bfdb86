import { startBuiltPreview } from '../../dev/preview/server/startPreview';
import {
  startTemporaryStack,
  type Stack,
  type StackOptions,
} from '../../dev/stack/startStack';

/** A stack and the preview that is connected to it. */
export interface Site extends Stack {
  previewUrl: string;
}

export async function startSite(seed: StackOptions['seed']): Promise<Site> {
  const stack = await startTemporaryStack({ seed });
  const preview = await startBuiltPreview(
    stack,
    process.env.E2E_PREVIEW_DIRECTORY as string,
  );
  return {
    ...stack,
    previewUrl: preview.url,
    stop: () => preview.stop().then(stack.stop),
  };
}
