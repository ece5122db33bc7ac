import { getVisitLocation, type VisitLocation } from '../locations';
import { RandomSequence } from './RandomSequence';

const CITY_COUNT_PER_COUNTRY = 2_000;
const REGION_COUNT_PER_COUNTRY = 20;
const MAX_OFFSET_DEGREES = 5;

/** A geolocation database knows only the country of some addresses. */
const COUNTRY_ONLY_SHARE = 0.15;

function generateName(random: RandomSequence): string {
  return random.generateWord().replace(/^./, initial => initial.toUpperCase());
}

function offsetCoordinate(degrees: number, random: RandomSequence): number {
  return Number((degrees + (random.getFraction() * 2 - 1) * MAX_OFFSET_DEGREES).toFixed(4));
}

/** A few large cities and a long tail. A city always has the same name, region and coordinates. */
export function generateLocation(random: RandomSequence, countryCode: string): VisitLocation {
  const country = getVisitLocation(countryCode);
  if (random.getFraction() < COUNTRY_ONLY_SHARE) {
    return { ...country, regionName: '', cityName: '' };
  }
  const countrySeed = parseInt(countryCode, 36) * CITY_COUNT_PER_COUNTRY;
  const city = new RandomSequence(countrySeed + random.getRank(CITY_COUNT_PER_COUNTRY));
  const region = new RandomSequence(-countrySeed - city.getRank(REGION_COUNT_PER_COUNTRY));
  return {
    ...country,
    regionName: generateName(region),
    cityName: generateName(city),
    latitude: offsetCoordinate(country.latitude, city),
    longitude: offsetCoordinate(country.longitude, city),
  };
}
