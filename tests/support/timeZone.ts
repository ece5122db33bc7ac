import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process`. Only the real one changes the zone that `Date` uses. */
const { env: environment } = runInThisContext('process') as NodeJS.Process;

/** Returns a function that sets the local time zone until the current test ends. */
export function setUpTimeZone(): (timeZone: string) => void {
  const originalTimeZone = environment.TZ;

  afterEach(() => {
    if (originalTimeZone === undefined) {
      delete environment.TZ;
    } else {
      environment.TZ = originalTimeZone;
    }
  });

  return timeZone => {
    environment.TZ = timeZone;
  };
}
