import { groupMissingLinkVisits } from './groupMissingLinkVisits';

const SERVER = {
  baseUrl: 'https://s.example.com/go',
  domains: [
    { authority: 's.example.com', isDefault: true },
    { authority: 'b.example.com', isDefault: false },
  ],
};

function groupUrls(visitedUrls: (string | null)[]) {
  const visits = visitedUrls.map(visitedUrl => ({ visitedUrl, date: '2026-03-01T10:00:00+00:00' }));
  return groupMissingLinkVisits(visits, SERVER);
}

describe('groupMissingLinkVisits', () => {
  it.each([
    'https://s.example.com/go/sale?utm_source=mail',
    'https://s.example.com/go/s%61le',
    'https://s.example.com/go/sale/',
    'http://S.EXAMPLE.COM/go/sale',
  ])('counts %s as the short code "sale"', visitedUrl => {
    const { missingLinks } = groupUrls(['https://s.example.com/go/sale', visitedUrl]);

    expect(missingLinks).toMatchObject([{ domain: null, shortCode: 'sale', visitCount: 2 }]);
  });

  it('separates one short code on two domains', () => {
    const { missingLinks } = groupUrls(['https://s.example.com/go/sale', 'https://b.example.com/go/sale']);

    expect(missingLinks.map(({ domain }) => domain)).toEqual([null, 'b.example.com']);
  });

  it.each([null, '', 'https://other.example.com/go/sale', 'https://s.example.com/sale'])(
    'counts the visited URL %j as unlisted',
    visitedUrl => {
      expect(groupUrls([visitedUrl])).toEqual({ missingLinks: [], unlistedVisitCount: 1 });
    },
  );

  it('takes the latest instant as the last visit, whatever the order and offsets', () => {
    const dates = ['2026-03-01T12:00:00+05:00', '2026-03-01T09:00:00+00:00', '2026-02-01T09:00:00+00:00'];
    const visits = dates.map(date => ({ date, visitedUrl: 'https://s.example.com/go/sale' }));

    const { missingLinks } = groupMissingLinkVisits(visits, SERVER);

    expect(missingLinks[0].lastVisitedAtMs).toBe(Date.parse('2026-03-01T09:00:00Z'));
  });

  it('orders equal counts by their last visit', () => {
    const visits = [
      { date: '2026-03-01T09:00:00Z', visitedUrl: 'https://s.example.com/go/older' },
      { date: '2026-03-02T09:00:00Z', visitedUrl: 'https://s.example.com/go/newer' },
    ];

    const { missingLinks } = groupMissingLinkVisits(visits, SERVER);

    expect(missingLinks.map(({ shortCode }) => shortCode)).toEqual(['newer', 'older']);
  });
});
