import type { Language } from '@/models/preferences';

import { type BidiFormats, bidiFormats } from './bidi';
import { type DeviceLocale, localeTag } from './device';
import { isRightToLeft } from './languages';
import { type MoneyFormats, moneyFormats } from './money';
import { type TimeFormats, timeFormats } from './time';

export interface Formats extends BidiFormats, MoneyFormats, TimeFormats {
  tag: string;
}

/** Slow on Hermes, which makes each `Intl` formatter natively: keep the result. */
export function createFormats(language: Language, device: DeviceLocale, currency: string): Formats {
  const tag = localeTag(language, device);
  return {
    tag,
    ...bidiFormats(isRightToLeft(language)),
    ...moneyFormats(tag, currency),
    ...timeFormats(language, tag, device.uses24hourClock),
  };
}
