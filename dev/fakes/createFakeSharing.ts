import type { SharingService, TextFile } from '../../src/types/deviceServices';

export interface FakeSharing extends SharingService {
  sharedUrls: string[];
  sharedFiles: TextFile[];
  failsToShare: boolean;
}

export function createFakeSharing(): FakeSharing {
  function recordItem<Item>(items: Item[], item: Item): Promise<void> {
    if (sharing.failsToShare) return Promise.reject(new Error('Share rejected because failsToShare is true'));
    items.push(item);
    return Promise.resolve();
  }

  const sharing: FakeSharing = {
    sharedUrls: [],
    sharedFiles: [],
    failsToShare: false,
    shareUrl: url => recordItem(sharing.sharedUrls, url),
    shareFile: file => recordItem(sharing.sharedFiles, file),
  };
  return sharing;
}
