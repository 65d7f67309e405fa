import fc from 'fast-check';
import { isStorable, nameKey, searchKey, tidyLine, tidyText } from '../../../src/domain/text';
import { forAll } from '../../support/properties';

test('notes keep their line breaks, and names are put on one line', () => {
  expect(tidyText(' Key at desk.\r\nUse the hatch. ')).toBe('Key at desk.\nUse the hatch.');
  expect(tidyLine(' Elm\t Dental\n')).toBe('Elm Dental');
});

test('accents and joined emoji survive', () => {
  expect(tidyLine('Cafe\u0301 👩‍🔧')).toBe('Café 👩‍🔧');
});

test('whatever is pasted comes out fit for the server', () => {
  expect(['a\0', '\ud83d', '\udd27'].map(isStorable)).toEqual([false, false, false]);
  forAll(
    fc.string({ unit: fc.constantFrom('a', ' ', '\0', '\x1d', '\ud83d', '\udd27') }),
    pasted => {
      const text = tidyText(pasted);
      expect(Buffer.from(text).toString()).toBe(text);
      expect(text).not.toContain('\0');
    },
  );
});

test('names match without regard to case or spacing, and searches to accents or punctuation too', () => {
  expect(nameKey(' TRUCK  2')).toBe(nameKey('truck2'));
  expect(searchKey('St. Anne’s Café')).toBe(searchKey("st anne's cafe"));
});
