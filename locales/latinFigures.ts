import { withLatinDigits } from '@/models/text';

/** Hermes on iOS drops the part of a locale tag that asks for Latin digits. */
export function inLatinFigures(formatted: string): string {
  return withLatinDigits(formatted).replace(/٫/g, '.').replace(/٬/g, ',');
}
