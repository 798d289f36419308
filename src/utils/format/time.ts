/** Durations, ages and clock times as text. Built from plain numbers, since rows ask on every fix. */
import type { TimeWords } from '@/types/words';

import { UNKNOWN } from './speed';

const DAY_MS = 86_400_000;

export function formatDuration(seconds: number, words: TimeWords): string {
  if (seconds < 60) return words.underMinute;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? words.minutes(minutes) : words.hoursMinutes(Math.floor(minutes / 60), minutes % 60);
}

/** Time gone by, in its largest whole unit. Under zero the clock was set back, so the age is unknown. */
export function formatAge(ms: number, words: TimeWords): string {
  if (ms < 0) return UNKNOWN;
  const seconds = Math.floor(ms / 1000);
  if (seconds < 60) return words.seconds(seconds);
  if (seconds < 3600) return words.minutes(Math.floor(seconds / 60));
  return ms < 2 * DAY_MS ? words.hours(Math.floor(seconds / 3600)) : words.days(Math.floor(ms / DAY_MS));
}

/** Time gone by, as a stopwatch reads it: never rounded up, and with the minutes beside the hours. */
export function formatElapsed(ms: number, words: TimeWords): string {
  const minutes = Math.floor(ms / 60_000);
  return minutes >= 60 && ms < 2 * DAY_MS
    ? words.hoursMinutes(Math.floor(minutes / 60), minutes % 60)
    : formatAge(ms, words);
}

/** The minute of arrival: the clock's minute plus the duration as shown, so that the two always agree. */
export function arrivalMs(now: number, seconds: number): number {
  return (Math.floor(now / 60_000) + (seconds < 60 ? 0 : Math.round(seconds / 60))) * 60_000;
}

function timeOfDay(moment: Date, is24Hour: boolean, words: TimeWords): string {
  const hours = moment.getHours();
  const minutes = String(moment.getMinutes()).padStart(2, '0');
  return is24Hour
    ? `${String(hours).padStart(2, '0')}:${minutes}`
    : words.twelveHour(`${hours % 12 || 12}:${minutes}`, hours >= 12);
}

function dayNumber(moment: Date): number {
  return Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) / DAY_MS;
}

/** Intl is slow on a phone, so each formatter is built once and each day is written once. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const dateTexts = new Map<string, string>();

function cached<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  if (!cache.has(key)) cache.set(key, create());
  return cache.get(key)!;
}

function formatDay(day: number, hasYear: boolean, locale: string): string {
  const year = hasYear ? 'numeric' : undefined;
  // The day is already the local one. In UTC, a formatter outlasts a change of time zone.
  const createFormat = (): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year, timeZone: 'UTC' });
  return cached(dateTexts, `${locale} ${year} ${day}`, () =>
    cached(dateFormats, `${locale} ${year}`, createFormat).format(day * DAY_MS),
  );
}

/** The date and local time, with the year when that is not the year of `now`. */
export function formatDateTime(at: number, now: number, is24Hour: boolean, words: TimeWords): string {
  const moment = new Date(at);
  const hasYear = moment.getFullYear() !== new Date(now).getFullYear();
  return `${formatDay(dayNumber(moment), hasYear, words.locale)} ${timeOfDay(moment, is24Hour, words)}`;
}

/** The local time: alone today, with the weekday in the coming six days, otherwise with the date. */
export function formatClock(at: number, now: number, is24Hour: boolean, words: TimeWords): string {
  const moment = new Date(at);
  const daysAhead = dayNumber(moment) - dayNumber(new Date(now));
  if (daysAhead < 0 || daysAhead > 6) return formatDateTime(at, now, is24Hour, words);
  const time = timeOfDay(moment, is24Hour, words);
  return daysAhead === 0 ? time : `${words.weekdays[moment.getDay()]} ${time}`;
}
