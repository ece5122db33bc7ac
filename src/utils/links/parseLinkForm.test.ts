import { DEFAULT_LINK_FIELDS, getLinkFormValues } from './linkFormValues';
import { parseLinkForm } from './parseLinkForm';

const now = new Date('2030-01-01T10:00:00Z');

const linkOutsideTheRules = {
  ...DEFAULT_LINK_FIELDS,
  longUrl: 'mailto:a@example.com',
  title: ' Padded ',
  tags: ['My Tag'],
  validUntil: '2020-01-01T00:00:00+01:00',
  maxVisits: 0,
};

describe('parseLinkForm', () => {
  it('keeps the unchanged fields of a saved link exactly as they are', () => {
    const result = parseLinkForm(getLinkFormValues(linkOutsideTheRules), linkOutsideTheRules, now);

    expect(result).toMatchObject({ ok: true, value: linkOutsideTheRules });
  });

  it('reports every invalid field of a new link', () => {
    expect(parseLinkForm(getLinkFormValues(linkOutsideTheRules), null, now)).toEqual({
      ok: false,
      error: { longUrl: 'unsupportedScheme', validUntil: 'notInFuture', maxVisits: 'outOfRange' },
    });
  });

  it('checks a changed start against an unchanged expiry', () => {
    const values = { ...getLinkFormValues(linkOutsideTheRules), validSince: '2031-01-01T00:00:00Z' };

    expect(parseLinkForm(values, linkOutsideTheRules, now)).toEqual({
      ok: false,
      error: { validSince: 'notBeforeEnd' },
    });
  });
});
