import { plainHundredths } from '../../domain/decimal';
import { parseWeight, splitPoundsOunces } from '../../domain/weight';

// A weight field holds one text whichever way it is shown. Two boxes are joined with a space that
// no keyboard types, so the text splits back exactly and still reads as "3 8 oz".
const JOINT = '\u2007';
const OUNCES_MARK = `${JOINT}oz`;

export function joinBoxes(pounds: string, ounces: string): string {
  if (ounces.trim() !== '') return `${pounds}${JOINT}${ounces}${OUNCES_MARK}`;
  return pounds === '' ? '' : `${pounds}${JOINT}`;
}

export function asTwoBoxes(text: string): [pounds: string, ounces: string] {
  if (text.includes(JOINT)) {
    const [pounds = '', ounces = ''] = text.split(JOINT);
    return [pounds, ounces];
  }
  const weight = parseWeight(text);
  if (!weight.ok) return [text, ''];
  const { pounds, ounces } = splitPoundsOunces(weight.value);
  return [String(pounds), String(ounces)];
}

export function asOneBox(text: string): string {
  if (!text.includes(JOINT)) return text;
  const weight = parseWeight(text);
  return weight.ok ? plainHundredths(weight.value) : text.split(JOINT).join(' ').trim();
}
