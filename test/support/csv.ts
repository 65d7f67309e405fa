import Papa from 'papaparse';
import type { SharedFile } from '../../src/platform';

export type CsvRecord = Record<string, string>;

export async function textOf(file: SharedFile): Promise<string> {
  const parts: string[] = [];
  await file.write(text => void parts.push(text));
  return parts.join('');
}

/** Throws unless every row has as many cells as the header. */
export function parseCsv(text: string) {
  const options = { header: true, delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
  const { data, errors, meta } = Papa.parse<CsvRecord>(text, options);
  if (errors[0]) throw new Error(errors[0].message);
  return { header: meta.fields, rows: data };
}

export const csvRows = async (file: SharedFile) => parseCsv(await textOf(file)).rows;

/** A column's sum in hundredths, as the journal holds weights and money. */
export const columnSum = (rows: CsvRecord[], column: string) =>
  rows.reduce((sum, row) => sum + Math.round(Number(row[column]) * 100), 0);
