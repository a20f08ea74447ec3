const RIGHT_TO_LEFT_TEXT = /[\u0590-\u08ff\u200f\u202b\u202e\ufb1d-\ufdff\ufe70-\ufefc]/;

export interface BidiFormats {
  /** Keeps a value in one piece inside a sentence that runs the other way. */
  isolate: (text: string) => string;
  /** Starts a line that must run the app's way, whatever script its first word is in. */
  lineStart: string;
  orderNumber: (number: number) => string;
  fromTo: (from: string, to: string) => string;
}

export function bidiFormats(rightToLeft: boolean): BidiFormats {
  const isolate = (text: string): string =>
    rightToLeft || RIGHT_TO_LEFT_TEXT.test(text) ? `\u2068${text}\u2069` : text;
  return {
    isolate,
    lineStart: rightToLeft ? '\u200f' : '\u200e',
    orderNumber: (number) => isolate(`#${number}`),
    fromTo: (from, to) => `${isolate(from)} ${rightToLeft ? '←' : '→'} ${isolate(to)}`,
  };
}
