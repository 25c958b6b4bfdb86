import type { SharedFile, ShareSheet } from '../../src/shared/device/types';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  failsSharing = false;

  shareFile = async (file: SharedFile): Promise<void> => {
    if (this.failsSharing) {
      throw new Error(`Simulated failure to share ${file.fileName}`);
    }
    this.sharedFiles.push(file);
  };
}
