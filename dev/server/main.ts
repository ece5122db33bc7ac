import { DEFAULT_PORT } from './constants';
import { startFakeShlinkServer } from './startFakeShlinkServer';

/** Derives a title from the last path segment, because the server never fetches a page. */
function deriveTitle(longUrl: string): string | null {
  const words = /^https?:\/\/[^/]+\/(?:[^?#]*\/)?([a-z][a-z-]{3,})\/?(?:[?#]|$)/i.exec(longUrl)?.[1];
  return words ? words.charAt(0).toUpperCase() + words.slice(1).replaceAll('-', ' ') : null;
}

async function runServer(): Promise<void> {
  const server = await startFakeShlinkServer({
    port: Number(process.env.FAKE_SHLINK_PORT ?? DEFAULT_PORT),
    useOwnAddressAsDomain: true,
    multiSegmentSlugs: true,
    resolveTitle: deriveTitle,
  });
  server.loadSampleData();
  console.log(`Fake Shlink server: ${server.baseUrl}`);
  console.log(`Test API key: ${server.apiKey}`);
}

runServer().catch((error: unknown) => {
  console.error('The fake Shlink server did not start. FAKE_SHLINK_PORT selects another port.', error);
  process.exitCode = 1;
});
