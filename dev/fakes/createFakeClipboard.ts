import type { ClipboardService } from '../../src/types/deviceServices';

export interface FakeClipboard extends ClipboardService {
  text: string;
  readCount: number;
}

export function createFakeClipboard(text = ''): FakeClipboard {
  const clipboard: FakeClipboard = {
    text,
    readCount: 0,
    readUrlCandidate: () => {
      clipboard.readCount += 1;
      return Promise.resolve(clipboard.text === '' ? null : clipboard.text);
    },
    writeText: newText => {
      clipboard.text = newText;
    },
  };
  return clipboard;
}
