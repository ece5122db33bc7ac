/**
 * Jest's `globalSetup` for `npm run test:contract`. Tests are declared synchronously, so the version that
 * decides which of them to skip must be known first. Without it, the tests use the fake server alone.
 */
export default async function detectServerVersion(): Promise<void> {
  const { SHLINK_URL, SHLINK_API_KEY } = process.env;
  if (!SHLINK_URL) return;
  if (!SHLINK_API_KEY) throw new Error('SHLINK_API_KEY must be set when SHLINK_URL is set');

  const baseUrl = SHLINK_URL.replace(/\/+$/, '');
  const response = await fetch(`${baseUrl}/rest/health`);
  if (!response.ok)
    throw new Error(`GET ${baseUrl}/rest/health must answer 200, received ${response.status}`);

  const { version } = (await response.json()) as { version: string };
  process.env.CONTRACT_SERVER_URL = baseUrl;
  process.env.CONTRACT_SERVER_VERSION = version;
}
