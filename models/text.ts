import deburr from 'lodash/deburr';

/** Zero-width and direction marks, which arrive unseen in pasted text. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g;

export const APOSTROPHES = /['`´ʻʼ‘’′＇]/g;

/** The zero of each run of digits that a phone keypad can type, from Arabic to full-width. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];
const DIGIT_RANGES = ZEROS.map((zero) => String.fromCharCode(zero, 0x2d, zero + 9));
const OTHER_DIGITS = new RegExp(`[${DIGIT_RANGES.join('')}]`, 'g');

export function withLatinDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
  });
}

export function visiblePart(text: string): string {
  return text.replace(INVISIBLE, '').trim();
}

/** Trims typed text. Text with nothing to see in it counts as empty. */
export function tidy(text: string): string {
  return visiblePart(text) ? text.trim() : '';
}

const BEYOND_PLAIN_ASCII = /[^\n -_a-~]/;
const ACCENTED_LETTER = /([a-zæøα-ωаеоыэюя])[\u0300-\u036f]+/g;
const ARABIC_AND_HEBREW_POINTS = /[\u064b-\u065f\u0670\u0591-\u05bd\u05bf-\u05c7\u0640]/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** Characters that writers use in place of one another. */
const SAME_AS: Record<string, string> = {
  ς: 'σ',
  ə: 'e',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  '‐': '-',
  '–': '-',
  '—': '-',
  '“': '"',
  '”': '"',
  '„': '"',
};
const INTERCHANGEABLE = new RegExp(`[${Object.keys(SAME_AS).join('')}]`, 'g');

/**
 * Drops only the marks that readers of a script treat as optional. Hindi and Thai vowels, Japanese
 * voicing marks and the breve of й make different words, so they stay.
 */
function foldLetters(text: string): string {
  const bare = text
    .replace(INVISIBLE, '')
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED_LETTER, '$1')
    .replace(ARABIC_AND_HEBREW_POINTS, '')
    .normalize('NFC')
    .replace(INTERCHANGEABLE, (character) => SAME_AS[character] ?? character)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));
  // Decomposition leaves ł, đ, ø and ß as they are; deburr knows them.
  return withLatinDigits(deburr(bare));
}

/** The form in which text is compared: no case, accents or extra spaces, and no line breaks. */
export function fold(text: string): string {
  const letters = BEYOND_PLAIN_ASCII.test(text) ? foldLetters(text) : text.toLowerCase();
  // "# 12" and the names that start with عبد are written both with and without the space.
  return letters
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .replace(/(#|عبد) /g, '$1')
    .trim();
}
