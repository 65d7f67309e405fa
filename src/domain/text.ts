/** The most characters that each kind of text may have, on a phone and on the server. */
export const TEXT_LIMITS = { tag: 200, name: 120, address: 300, notes: 4000 } as const;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const PAIR_OR_UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
// Control characters, soft hyphens, zero-width spaces and bidi marks, from scanners and pasted text.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\x01-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

const storablePart = (text: string) => text.replace(PAIR_OR_UNSTORABLE, '$1');

export const isStorable = (text: string) => storablePart(text) === text;

/** Typed or pasted text, fit to store, with its line breaks kept. */
export const tidyText = (text: string) =>
  storablePart(text).replace(INVISIBLE, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();

/** As `tidyText`, on one line with single spaces. */
export const tidyLine = (text: string) => tidyText(text).replace(/\s+/g, ' ');

/** A typed figure, date or code, in lower case, with any keyboard's digits and dashes made plain. */
export const plainTyping = (text: string) =>
  tidyLine(text.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .toLowerCase();

/** What names are compared by, so that "Truck 2" and "truck2" are one truck. */
export const nameKey = (name: string) => tidyText(name).replace(/\s+/g, '').toLowerCase();

/** What a search compares: no case, accents, spaces or punctuation, so "cafe" finds "Café". */
export const searchKey = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u2010-\u2027\s!-/:-@[-`{-~]/g, '');
