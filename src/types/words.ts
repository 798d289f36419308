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
  /** `month` counts from 0; `year` is null in the current one. */
  date: (day: number, month: number, year: number | null) => string;
}

export interface RowWords {
  time: TimeWords;
  points: readonly string[];
  here: string;
}
