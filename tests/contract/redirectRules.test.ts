import type { RedirectCondition } from '../../src/types/redirectRules';
import { REDIRECT_CONDITION_TYPES, type RedirectConditionType } from '../../src/utils/servers/serverFeatures';
import { getRequestError } from '../support/setUpShlinkClient';
import { describeContract, SECOND_DOMAIN } from './describeContract';

const VALID_OPERANDS: Record<RedirectConditionType, Partial<RedirectCondition>> = {
  device: { matchValue: 'android' },
  language: { matchValue: 'de-AT' },
  'query-param': { matchKey: 'source', matchValue: 'mail' },
  'ip-address': { matchValue: '192.0.2.0/24' },
  'geolocation-country-code': { matchValue: 'ES' },
  'geolocation-city-name': { matchValue: 'Málaga' },
  'any-value-query-param': { matchKey: 'source' },
  'valueless-query-param': { matchKey: 'preview' },
  'before-date': { matchValue: '2037-01-01T10:00:00Z' },
  'after-date': { matchValue: '2037-01-01T10:00:00Z' },
  browser: { matchValue: 'firefox' },
};

function createRule(type: RedirectConditionType, operands = VALID_OPERANDS[type]) {
  return {
    longUrl: `https://example.com/${type}`,
    conditions: [{ type, matchKey: null, matchValue: null, ...operands }],
  };
}

describeContract('redirect rules', fixture => {
  const itWithRules = fixture.itWithFeature('redirectRules');

  for (const type of REDIRECT_CONDITION_TYPES) {
    fixture.itWithFeature(type)(`store a condition of type ${type}`, async () => {
      const link = await fixture.createLink();

      expect(await fixture.client.setRedirectRules(link, [createRule(type)])).toEqual([createRule(type)]);
    });
  }

  fixture.itWithFeature('extendedDeviceTypes')('store an extended device type', async () => {
    const rules = [createRule('device', { matchValue: 'macos' })];

    expect(await fixture.client.setRedirectRules(await fixture.createLink(), rules)).toEqual(rules);
  });

  itWithRules('are replaced in the given order', async () => {
    const link = await fixture.createLink();
    await fixture.client.setRedirectRules(link, [createRule('device'), createRule('query-param')]);
    const rules = [createRule('language'), createRule('device')];

    await fixture.client.setRedirectRules(link, rules);

    expect(await fixture.client.getRedirectRules(link)).toEqual(rules);
  });

  itWithRules('are removed by an empty list', async () => {
    const link = await fixture.createLink();
    await fixture.client.setRedirectRules(link, [createRule('device')]);

    await fixture.client.setRedirectRules(link, []);

    expect(await fixture.client.getRedirectRules(link)).toEqual([]);
  });

  itWithRules('belong to the link on one domain', async () => {
    const defaultLink = await fixture.createLink({ customSlug: fixture.prefix });
    const secondLink = await fixture.createLink({ customSlug: fixture.prefix, domain: SECOND_DOMAIN });

    await fixture.client.setRedirectRules(secondLink, [createRule('device')]);

    expect(await fixture.client.getRedirectRules(defaultLink)).toEqual([]);
  });

  itWithRules.each([
    ['device', 'toaster'],
    ['ip-address', 'localhost'],
    ['geolocation-country-code', 'es'],
  ] as const)('are refused with the %s value %s', async (type, matchValue) => {
    const link = await fixture.createLink();

    const request = fixture.client.setRedirectRules(link, [createRule(type, { matchValue })]);

    expect((await getRequestError(request)).kind).toBe('invalidData');
  });
});
