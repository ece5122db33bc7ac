export interface VisitLocation {
  countryCode: string;
  countryName: string;
  regionName: string;
  cityName: string;
  latitude: number;
  longitude: number;
  timezone: string;
  isEmpty: boolean;
}

type LocationRow = [
  countryName: string,
  regionName: string,
  cityName: string,
  latitude: number,
  longitude: number,
  timezone: string,
];

const LOCATION_ROWS: Record<string, LocationRow> = {
  US: ['United States', 'Illinois', 'Chicago', 41.8781, -87.6298, 'America/Chicago'],
  DE: ['Germany', 'Land Berlin', 'Berlin', 52.52, 13.405, 'Europe/Berlin'],
  GB: ['United Kingdom', 'England', 'Manchester', 53.4808, -2.2426, 'Europe/London'],
  ES: ['Spain', 'Aragon', 'Zaragoza', 41.6488, -0.8891, 'Europe/Madrid'],
  FR: ['France', 'Occitanie', 'Toulouse', 43.6047, 1.4442, 'Europe/Paris'],
  NL: ['Netherlands', 'Utrecht', 'Utrecht', 52.0907, 5.1214, 'Europe/Amsterdam'],
  CA: ['Canada', 'Ontario', 'Toronto', 43.6532, -79.3832, 'America/Toronto'],
  BR: ['Brazil', 'São Paulo', 'São Paulo', -23.5505, -46.6333, 'America/Sao_Paulo'],
  JP: ['Japan', 'Osaka', 'Osaka', 34.6937, 135.5023, 'Asia/Tokyo'],
};

/** A code without a row is its own country name. `''` gives the empty location of a failed lookup. */
export function getVisitLocation(countryCode: string): VisitLocation {
  const row = LOCATION_ROWS[countryCode] ?? [countryCode, '', '', 0, 0, ''];
  const [countryName, regionName, cityName, latitude, longitude, timezone] = row;
  const isEmpty = countryCode === '';
  return { countryCode, countryName, regionName, cityName, latitude, longitude, timezone, isEmpty };
}
