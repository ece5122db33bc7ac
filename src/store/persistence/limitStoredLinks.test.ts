import { buildLink } from '../../../tests/support/buildLink';
import { limitStoredLinks } from './limitStoredLinks';

function buildEntities(linkCount, fields = {}) {
  const links = Array.from({ length: linkCount }, (_, index) =>
    buildLink({ shortCode: `link-${index}`, dateCreated: new Date(index * 1000).toISOString(), ...fields }),
  );
  return Object.fromEntries(links.map(link => [`/${link.shortCode}`, link]));
}

it('keeps the newest 1,000 links', () => {
  const keys = Object.keys(limitStoredLinks(buildEntities(1_001)));

  expect(keys).toHaveLength(1_000);
  expect(keys).not.toContain('/link-0');
});

it.each(['a', '"', 'あ'])('stays under 1 MB when long URLs repeat %s', character => {
  const entities = limitStoredLinks(buildEntities(1_000, { longUrl: character.repeat(2_000) }));

  const byteCount = Buffer.byteLength(JSON.stringify({ entities: JSON.stringify(entities) }));
  expect(byteCount).toBeGreaterThan(950_000);
  expect(byteCount).toBeLessThan(1_000_000);
});
