import './polyfills';

import memoize from 'lodash/memoize';

import type { Language } from '@/models/preferences';

import { inLatinFigures } from './latinFigures';

export interface TimeFormats {
  dateTime: (moment: string) => string;
  /** How long before `now` the moment was. A moment in the future reads as "now". */
  age: (moment: string, now: number) => string;
}

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

type Span = [count: number, unit: Intl.RelativeTimeFormatUnit];

function spanBetween(then: number, now: number): Span {
  const elapsed = now - then;
  if (elapsed < MINUTE) return [0, 'second'];
  if (elapsed < HOUR) return [Math.floor(elapsed / MINUTE), 'minute'];
  if (elapsed < DAY) return [Math.floor(elapsed / HOUR), 'hour'];
  // Days go by the calendar: 40 hours ago can be the day before yesterday.
  const midnight = (time: number): number => new Date(time).setHours(0, 0, 0, 0);
  const days = Math.round((midnight(now) - midnight(then)) / DAY);
  if (days < 31) return [days, 'day'];
  return days < 365 ? [Math.floor(days / 30.4), 'month'] : [Math.floor(days / 365), 'year'];
}

export function timeFormats(
  language: Language,
  tag: string,
  uses24hourClock: boolean | null,
): TimeFormats {
  // Fields are named one by one because `dateStyle` ignores the clock style on iOS.
  const dateTime = new Intl.DateTimeFormat(tag, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24hourClock !== null && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  });
  const inWords = new Intl.RelativeTimeFormat(language, { style: 'short', numeric: 'auto' });
  const inFigures = new Intl.RelativeTimeFormat(language, { style: 'short' });
  // "Now" and "yesterday" are exact; "last month" and "last year" would often be wrong.
  const spell = memoize(
    ([count, unit]: Span) =>
      (unit === 'month' || unit === 'year' ? inFigures : inWords).format(-count, unit),
    String,
  );
  return {
    dateTime: (moment) => inLatinFigures(dateTime.format(Date.parse(moment))),
    age: (moment, now) => spell(spanBetween(Date.parse(moment), now)),
  };
}
