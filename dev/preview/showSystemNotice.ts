const NOTICE_DURATION_MS = 6_000;

interface SystemNotice {
  message: string;
  url: string;
  /** If set, the link downloads `url` under this name instead of opening it. */
  fileName?: string;
}

/** Shows what the app handed to the operating system, with a link to it. */
export function showSystemNotice({ message, url, fileName }: SystemNotice): void {
  const link = document.createElement('a');
  link.href = url;
  link.target = '_blank';
  link.textContent = fileName ? 'Download' : 'Open';
  if (fileName) link.download = fileName;

  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.append(message, link);

  document.querySelector('.system-notice')?.remove();
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
