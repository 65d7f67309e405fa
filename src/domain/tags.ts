import { tidyLine } from './text';

// Leaves out 0, 1, I, L, O and U, which are misread when written on a jug with a marker.
const MARKER_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const GENERATED_LENGTH = 5;
const GENERATED = new RegExp(`^TB-[${MARKER_ALPHABET}]{${GENERATED_LENGTH}}$`);

function hasValidCheckDigit(upc: string): boolean {
  const sum = [...upc].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return sum % 10 === 0;
}

/** What tags are compared by. iOS reports a UPC-A with a leading zero and Android without. */
export function tagKey(tag: string): string {
  const key = tidyLine(tag).toUpperCase();
  return /^0\d{12}$/.test(key) && hasValidCheckDigit(key.slice(1)) ? key.slice(1) : key;
}

/** Random rather than counted, so that two offline phones are unlikely to make the same one. */
export function randomTag(): string {
  const characters = Array.from({ length: GENERATED_LENGTH }, () =>
    MARKER_ALPHABET.charAt(Math.floor(Math.random() * MARKER_ALPHABET.length)),
  );
  return `TB-${characters.join('')}`;
}

export const isGeneratedTag = (tag: string) => GENERATED.test(tag);
