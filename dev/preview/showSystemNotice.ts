const NOTICE_DURATION_MS = 6_000;

interface SystemNotice {
  message: string;
  url?: string;
  /** If set, the link downloads `url` under this name instead of opening it. */
  fileName?: string;
}

function createLink(url: string, fileName?: string): HTMLAnchorElement {
  const link = document.createElement('a');
  link.href = url;
  link.target = '_blank';
  link.textContent = fileName ? 'Download' : 'Open';
  if (fileName) link.download = fileName;
  return link;
}

/** Shows what the app handed to the operating system, with a link to it. */
export function showSystemNotice({ message, url, fileName }: SystemNotice): void {
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.append(message);
  if (url) notice.append(createLink(url, fileName));

  document.querySelector('.system-notice')?.remove();
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
