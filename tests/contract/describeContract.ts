import { randomUUID } from 'node:crypto';

import { startFakeShlinkServer, type FakeShlinkServer } from '../../dev/server/startFakeShlinkServer';
import { createShlinkClient } from '../../src/services/shlink/createShlinkClient';
import { listAllTags } from '../../src/services/shlink/listAllTags';
import { ShlinkRequestError } from '../../src/services/shlink/ShlinkRequestError';
import type { LinkDraft, ShortLink } from '../../src/types/links';
import type { ShlinkClient } from '../../src/types/shlinkClient';
import { hasServerFeature, type ServerFeature } from '../../src/utils/servers/serverFeatures';

const FAKE_SERVER_VERSIONS = ['5.1.9', '4.6.0', '3.5.0'];

export const HUMAN_USER_AGENT = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';
export const BOT_USER_AGENT = 'Mozilla/5.0 (compatible; Googlebot/2.1)';

/** A reserved name that never resolves. Shlink stops listing a domain when its last link is deleted. */
export const SECOND_DOMAIN = 'contract-test.invalid';

interface ContractFixture {
  version: string;
  isFakeServer: boolean;
  baseUrl: string;
  client: ShlinkClient;
  /** Unique to the running test. Tags that start with it are deleted after the test. */
  prefix: string;
  /** Creates a link that is deleted after the test. Its title keeps Shlink from fetching the long URL. */
  createLink: (draft?: Partial<LinkDraft>) => Promise<ShortLink>;
  openShortCode: (shortCode: string, headers?: Record<string, string>) => Promise<void>;
  /** `it`, or `it.skip` if the server's version lacks `feature`. */
  itWithFeature: (feature: ServerFeature) => jest.It;
}

async function deleteLinkIfPresent(client: ShlinkClient, link: ShortLink): Promise<void> {
  try {
    await client.deleteLink(link);
  } catch (error) {
    if (!(error instanceof ShlinkRequestError && error.details.kind === 'linkNotFound')) throw error;
  }
}

async function deleteTagsWithPrefix({ client, prefix }: ContractFixture): Promise<void> {
  for (const { tag } of await listAllTags(client)) {
    if (tag.startsWith(prefix)) await client.deleteTag(tag);
  }
}

function setUpContractFixture(version: string, realServerUrl: string | undefined): ContractFixture {
  let fakeServer: FakeShlinkServer | undefined;
  const createdLinks: ShortLink[] = [];

  const fixture = {
    version,
    isFakeServer: realServerUrl === undefined,
    async createLink(draft) {
      const link = await fixture.client.createLink({
        longUrl: `https://example.com/${fixture.prefix}`,
        title: 'Contract test',
        ...draft,
      });
      createdLinks.push(link);
      return link;
    },
    async openShortCode(shortCode, headers) {
      const response = await fetch(`${fixture.baseUrl}/${shortCode}`, {
        headers: { 'User-Agent': HUMAN_USER_AGENT, ...headers },
        redirect: 'manual',
      });
      await response.text();
    },
    itWithFeature: feature => (hasServerFeature(version, feature) ? it : it.skip),
  } as ContractFixture;

  beforeAll(async () => {
    if (fixture.isFakeServer) {
      fakeServer = await startFakeShlinkServer({
        version,
        utcOffsetMinutes: 60,
        resolveTitle: () => 'Page title',
      });
    }
    fixture.baseUrl = fakeServer?.baseUrl ?? realServerUrl ?? '';
    const apiKey = fakeServer?.apiKey ?? process.env.SHLINK_API_KEY ?? '';
    fixture.client = createShlinkClient({
      baseUrl: fixture.baseUrl,
      credentials: { apiKey, customHeaders: {} },
    });
  });

  beforeEach(() => {
    fixture.prefix = `contract-${randomUUID().slice(0, 8)}`;
  });

  afterEach(async () => {
    for (const link of createdLinks.splice(0)) await deleteLinkIfPresent(fixture.client, link);
    await deleteTagsWithPrefix(fixture);
  });

  afterAll(() => fakeServer?.close());

  return fixture;
}

/** Declares the tests once for the server at `SHLINK_URL`, or otherwise once per fake server version. */
export function describeContract(title: string, declareTests: (fixture: ContractFixture) => void): void {
  const { CONTRACT_SERVER_URL, CONTRACT_SERVER_VERSION } = process.env;
  const versions = CONTRACT_SERVER_VERSION ? [CONTRACT_SERVER_VERSION] : FAKE_SERVER_VERSIONS;

  describe.each(versions)(`${title} on ${CONTRACT_SERVER_URL ?? 'the fake server'}, version %s`, version => {
    declareTests(setUpContractFixture(version, CONTRACT_SERVER_URL));
  });
}
