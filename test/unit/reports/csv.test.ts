import fc from 'fast-check';
import { csvFile, type CsvRow } from '../../../src/services/exports/csv';
import { reportFile } from '../../../src/services/exports/reportFiles';
import { csvRows, textOf } from '../../support/csv';
import { testPhone } from '../../support/phone';

const fileOf = (...rows: CsvRow[]) =>
  csvFile('test', ['siteName', 'unaccountedLb'], addRows => addRows(rows));

test('a file has a byte order mark, a header and CRLF line ends, and quotes what needs it', async () => {
  const file = fileOf({ siteName: 'Café "Río", upstairs\nUnit 2', unaccountedLb: 1_250_50 }, {});
  expect(await textOf(file)).toBe(
    '\ufeffSite,Unaccounted (lb)\r\n"Café ""Río"", upstairs\nUnit 2",1250.5\r\n,\r\n',
  );
});

test.each(['=1+1', '+1 555 0100', '-20 freezer', '-2.5', '@home', '\t=1+1', '\r=1+1', '=1+\n1'])(
  'the text %j stays text, beside a negative number that stays a number',
  async siteName => {
    expect(await textOf(fileOf({ siteName, unaccountedLb: -2_50 }))).toContain(
      `\r\n"'${siteName}",-2.5\r\n`,
    );
  },
);

test('any text and any weight read back as they went in', async () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'aé冷❄😀,;"\' \n\r=') })
    .map(rest => `A${rest}`);
  const weight = fc.integer({ min: -99_999_999, max: 99_999_999 });
  const rows = fc.sample(fc.record({ siteName: text, unaccountedLb: weight }), {
    seed: 1,
    numRuns: 500,
  });
  const read = await csvRows(fileOf(...rows));
  expect(read.map(row => row.Site)).toEqual(rows.map(row => row.siteName));
  for (const [index, { 'Unaccounted (lb)': cell }] of read.entries()) {
    expect(cell).toMatch(/^-?\d+(\.\d\d?)?$/);
    expect(Math.round(Number(cell) * 100)).toBe(rows[index]!.unaccountedLb);
  }
});

test.each([
  ['compliance', 'tarebook-compliance-2027-03.csv'],
  ['usage', 'tarebook-usage-by-site-2027-03.csv'],
  ['leaks', 'tarebook-leak-loss-2027-03.csv'],
  ['inventory', 'tarebook-inventory-on-hand-2027-03.csv'],
  ['revenue', 'tarebook-revenue-per-lb-2027-03.csv'],
  ['rentals', 'tarebook-open-rentals-2027-03.csv'],
] as const)('an empty month of %s is %s, with only a header row', async (report, name) => {
  const { journal } = await testPhone();
  const file = reportFile(journal, report, { month: '2027-03', today: '2027-04-15' });
  expect(file).toMatchObject({ name, mimeType: 'text/csv' });
  expect(await textOf(file)).toMatch(/^\ufeff(Company|Month|As of),[^\r\n]+\r\n$/);
});
