/** The words that the pure formatters need from a language. */

export interface TimeWords {
  underMinute: string;
  seconds: (count: number) => string;
  minutes: (count: number) => string;
  hours: (count: number) => string;
  days: (count: number) => string;
  hoursMinutes: (hours: number, minutes: number) => string;
  twelveHour: (time: string, isAfternoon: boolean) => string;
  weekdays: readonly string[];
  /** The language tag by which dates are written, such as `en-US`. */
  locale: string;
}

export interface RowWords {
  time: TimeWords;
  points: readonly string[];
  here: string;
}
