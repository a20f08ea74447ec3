import { APOSTROPHES, visiblePart, withLatinDigits } from './text';

/** 99,999,999.99, in hundredths. */
export const MAX_COST = 9_999_999_999;

export type CostProblem = 'notANumber' | 'negative' | 'tooManyDecimals' | 'badGroups' | 'tooLarge';

/** How the active locale and currency write an amount. */
export interface CostNotation {
  decimalMark: string;
  groupMark: string;
  /** The currency's code and symbols, longest first. One may stand before or after an amount. */
  signs: readonly string[];
}

const THOUSANDS = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$/;
const LAKHS = /^[1-9]\d?(?:,\d\d)+,\d{3}$/;

function isGrouped(text: string): boolean {
  return THOUSANDS.test(text) || LAKHS.test(text);
}

/** Latin digits and marks. A space stands for each mark that can only be grouping. */
function inPlainCharacters(typed: string): string {
  return withLatinDigits(typed)
    .replace(/[．。]/g, '.')
    .replace(/[，،、]/g, ',')
    .replace(APOSTROPHES, ' ')
    .replace(/[\s٬]+/g, ' ')
    .replace(/ ?([.,٫]) ?/g, '$1');
}

function withoutSign(text: string, signs: readonly string[]): string {
  const upper = text.toUpperCase();
  const sign = signs
    .map((candidate) => candidate.toUpperCase())
    .find((candidate) => upper.startsWith(candidate) || upper.endsWith(candidate));
  return sign ? upper.replace(sign, '').trim() : text;
}

function splitAtDecimalMark(
  text: string,
  groupMark: string,
): { whole: string; fraction: string } | CostProblem {
  const [, whole = text, mark, fraction = ''] = /^(.*)([.,٫])(\d*)$/.exec(text) ?? [];
  const repeated = mark !== undefined && whole.includes(mark);
  if (fraction.length > 2) {
    // A lone mark before three digits reads both ways, so the locale decides.
    if (isGrouped(text) && (repeated || mark === groupMark)) return { whole: text, fraction: '' };
    return repeated ? 'badGroups' : 'tooManyDecimals';
  }
  return !repeated && (/^\d*$/.test(whole) || isGrouped(whole)) ? { whole, fraction } : 'badGroups';
}

/** Reads a typed amount into hundredths. Empty text is no cost. */
export function parseCost(typed: string, notation: CostNotation): number | null | CostProblem {
  const visible = visiblePart(typed);
  if (!visible) return null;
  const text = inPlainCharacters(withoutSign(visible, notation.signs));
  if (/^[-−–－].*\d/.test(text)) return 'negative';
  if (/[^\d.,٫ ]/.test(text) || !/\d/.test(text)) return 'notANumber';
  const parts = splitAtDecimalMark(text, notation.groupMark);
  if (typeof parts === 'string') return parts;
  const cost = Number(parts.whole.replace(/\D/g, '') + parts.fraction.padEnd(2, '0'));
  return cost > MAX_COST ? 'tooLarge' : cost;
}

/** A cost as a form shows it: no groups, and no decimals for a whole amount. */
export function costAsTyped(cost: number | null, { decimalMark }: CostNotation): string {
  if (cost === null) return '';
  const digits = String(cost).padStart(3, '0');
  const fraction = digits.slice(-2);
  return digits.slice(0, -2) + (fraction === '00' ? '' : decimalMark + fraction);
}
