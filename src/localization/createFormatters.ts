/** An ISO 8601 string must include a time: a date alone is parsed as midnight in UTC. */
type DateInput = Date | string | number;

export interface Formatters {
  /** `18,406` */
  formatCount: (count: number) => string;
  /** `26%` for a `ratio` of 0.26 */
  formatPercent: (ratio: number) => string;
  /** `Nov 2, 2026` */
  formatDate: (date: DateInput) => string;
  /** `Mar 31, 2027, 11:59 PM` */
  formatDateTime: (date: DateInput) => string;
  /** `Dec 11` */
  formatShortDate: (date: DateInput) => string;
  /** `Sun, Dec 27` */
  formatWeekdayDate: (date: DateInput) => string;
  /** `11:59 PM` */
  formatTime: (date: DateInput) => string;
}

type NumberFormatter = (value: number) => string;

function createNumberFormatter(languageTag: string, options: Intl.NumberFormatOptions): NumberFormatter {
  let numberFormat: Intl.NumberFormat | undefined;
  return value => {
    numberFormat ??= new Intl.NumberFormat(languageTag, options);
    return numberFormat.format(value);
  };
}

export function createCountFormatter(languageTag: string): NumberFormatter {
  return createNumberFormatter(languageTag, { maximumFractionDigits: 0 });
}

/** Each Intl object is constructed on first use, because construction is slow on Hermes. */
export function createFormatters(languageTag: string, uses24HourClock: boolean): Formatters {
  function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: DateInput) => string {
    let dateFormat: Intl.DateTimeFormat | undefined;
    return date => {
      dateFormat ??= new Intl.DateTimeFormat(languageTag, options);
      return dateFormat.format(new Date(date));
    };
  }

  const dayOptions: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };
  // `hour12: false` would print midnight as 24:00 in en-US.
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  };

  return {
    formatCount: createCountFormatter(languageTag),
    formatPercent: createNumberFormatter(languageTag, { style: 'percent', maximumFractionDigits: 0 }),
    formatDate: createDateFormatter({ ...dayOptions, year: 'numeric' }),
    formatDateTime: createDateFormatter({ ...dayOptions, year: 'numeric', ...timeOptions }),
    formatShortDate: createDateFormatter(dayOptions),
    formatWeekdayDate: createDateFormatter({ ...dayOptions, weekday: 'short' }),
    formatTime: createDateFormatter(timeOptions),
  };
}
