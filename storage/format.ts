import * as v from 'valibot';

import {
  DETAIL_FIELDS,
  ENTRY_TYPES,
  type Order,
  type Status,
  STATUSES,
  type TimelineEntry,
} from '@/models/order';
import { type Page, pageIndexOf } from '@/models/pages';
import { LANGUAGE_CHOICES, THEME_CHOICES } from '@/models/preferences';
import type { RecentType } from '@/models/recentTypes';

export const FORMAT_VERSION = 1;

export const SETTINGS_KEY = 'settings';
export const RECENT_TYPES_KEY = 'recentTypes';
export const pageKey = (index: number): string => (index === 0 ? 'orders' : `orders:${index}`);
export const timelineKey = (orderId: string): string => `timeline:${orderId}`;

const isMoment = (value: unknown): boolean =>
  typeof value === 'string' && !Number.isNaN(Date.parse(value));
const isWhole = (value: unknown, least: number): boolean =>
  Number.isSafeInteger(value) && (value as number) >= least;

/** Runs on every order at each start, where a schema object takes five times as long as parsing. */
function isOrder(value: unknown): value is Order {
  const order = (value ?? {}) as Record<keyof Order, unknown>;
  return (
    typeof order.id === 'string' &&
    isWhole(order.number, 1) &&
    typeof order.customerName === 'string' &&
    typeof order.serviceType === 'string' &&
    (order.estimatedCost === null || isWhole(order.estimatedCost, 0)) &&
    typeof order.note === 'string' &&
    STATUSES.includes(order.status as Status) &&
    isMoment(order.createdAt) &&
    isMoment(order.updatedAt) &&
    (order.completedAt === null || isMoment(order.completedAt)) &&
    isWhole(order.timelineLength, 1)
  );
}

const count = v.custom<number>((value) => isWhole(value, 1));
const moment = v.custom<string>(isMoment);
const status = v.picklist(STATUSES);
const pageSchema = v.custom<Order[]>((value) => Array.isArray(value) && value.every(isOrder));

function hasValuesOfItsType({ type, field, fromValue, toValue, text }: TimelineEntry): boolean {
  const values = [fromValue, toValue];
  if (type === 'status_changed') return values.every((value) => v.is(status, value));
  if (type === 'note_added') return text !== null;
  if (field === 'estimatedCost') return values.every((value) => /^\d*$/.test(value ?? ''));
  return type === 'created' || field !== null;
}

const timelineSchema = v.array(
  v.pipe(
    v.object({
      id: v.string(),
      orderId: v.string(),
      type: v.picklist(ENTRY_TYPES),
      fromValue: v.nullable(v.string()),
      toValue: v.nullable(v.string()),
      field: v.nullable(v.picklist(DETAIL_FIELDS)),
      text: v.nullable(v.string()),
      at: moment,
    }),
    v.check(hasValuesOfItsType),
  ),
);

/** Start-up reads every page below the counter, so an absurd counter must count as damage. */
const MAX_COUNTER = 10_000_000;

const settingsSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  language: v.picklist(LANGUAGE_CHOICES),
  theme: v.picklist(THEME_CHOICES),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  nextOrderNumber: v.pipe(count, v.maxValue(MAX_COUNTER)),
  unsettled: v.array(v.object({ id: v.string(), number: count })),
});
export type StoredSettings = v.InferOutput<typeof settingsSchema>;

const newerSettingsSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
});
const recentTypesSchema = v.array(v.object({ value: v.string(), lastUsedAt: moment }));

/** Null for text that is missing, is not JSON or does not fit the schema. */
function decode<T>(schema: v.GenericSchema<T>, text: string | null): T | null {
  try {
    const value: unknown = JSON.parse(text ?? 'null');
    return v.is(schema, value) ? value : null;
  } catch {
    return null;
  }
}

export const isNewerFormat = (settings: string | null): boolean =>
  decode(newerSettingsSchema, settings) !== null;

export const decodeSettings = (text: string | null): StoredSettings | null =>
  decode(settingsSchema, text);

export const decodeRecentTypes = (text: string | null): RecentType[] | null =>
  decode(recentTypesSchema, text);

export function decodePage(text: string | null, index: number): Page | null {
  const page = decode(pageSchema, text);
  const inPlace = page?.every(
    ({ number }, place) => pageIndexOf(number) === index && number > (page[place - 1]?.number ?? 0),
  );
  return inPlace ? page : null;
}

/** The entries that the order's last saved change left, or null if any of them is lost. */
export function decodeTimeline(text: string | null, order: Order): TimelineEntry[] | null {
  const entries = decode(timelineSchema, text);
  if (!entries || entries.length < order.timelineLength) return null;
  if (entries.some((entry) => entry.orderId !== order.id)) return null;
  return entries.slice(0, order.timelineLength);
}
