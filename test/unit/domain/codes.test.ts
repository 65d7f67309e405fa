import {
  normalizeCode,
  refrigerantIdOf,
  STARTER_REFRIGERANTS,
} from '../../../src/domain/refrigerants';
import { randomTag, tagKey } from '../../../src/domain/tags';

describe('tags', () => {
  test.each([
    ['tb-0114', ' TB-0114 '],
    ['TB-0114\r\n', 'TB-0114'],
    ['\x1dTB-0114\u200b', 'TB-0114'],
    ['\u202dTB-0114\u202c', 'TB-0114'],
    ['\u2068TB-\u00ad0114\u2069', 'TB-0114'],
    ['RC  7', 'rc 7'],
    ['036000291452', '0036000291452'],
  ])('%j and %j are one tag', (one, other) => {
    expect(tagKey(one)).toBe(tagKey(other));
  });

  test.each([
    ['0114', '114'],
    ['036000291453', '0036000291453'],
    ['036000291452', '36000291452'],
    ['TB-0114', 'TB0114'],
  ])('%j and %j are two tags', (one, other) => {
    expect(tagKey(one)).not.toBe(tagKey(other));
  });

  test('a generated tag has no character that a marker makes doubtful', () => {
    for (let count = 0; count < 200; count++)
      expect(randomTag()).toMatch(/^TB-[2-9A-HJKMNP-TV-Z]{5}$/);
  });
});

describe('refrigerant codes', () => {
  test.each([
    ...['r410a', 'R 410A', '410A', ' r-410-a ', 'HFC-410A', 'R‑410A', 'R—410a'].map(typed => [
      typed,
      'R-410A',
    ]),
    ['134A', 'R-134a'],
    ['HCFC 22', 'R-22'],
    ['R600A', 'R-600a'],
    ['R600', 'R-600'],
    ['502', 'R-502'],
    ['134', 'R-134a'],
    ['R-507', 'R-507A'],
    ['HFO-1234YF', 'R-1234yf'],
    ['r1234ze(e)', 'R-1234ze(E)'],
    ['Mixed', 'MIXED'],
  ])('%j is %s', (typed, code) => {
    expect(normalizeCode(typed)).toBe(code);
  });

  test.each(['', 'R', 'Puron', '407', '513', 'R-410AA', 'R-022', 'R-41000', '=1+1'])(
    '%j is no code',
    typed => {
      expect(normalizeCode(typed)).toBeNull();
    },
  );

  test('a starter’s id comes from its code, however that is typed', () => {
    expect(STARTER_REFRIGERANTS).toHaveLength(12);
    for (const { id, code } of STARTER_REFRIGERANTS) {
      expect(normalizeCode(id)).toBe(code);
      expect(refrigerantIdOf(code)).toBe(id);
    }
  });
});
