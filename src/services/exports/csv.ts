import Papa from 'papaparse';
import { t } from '../../i18n';
import type { csv } from '../../i18n/en/csv';
import type { SharedFile } from '../../platform';

export type Column = keyof typeof csv.columns;

/** Cells by column. Columns that a row leaves out are blank, and fields that are no column are ignored. */
export type CsvRow = { [Name in Column]?: string | number | boolean | null };

type AddRows = (rows: readonly CsvRow[]) => Promise<void>;

// Without it, Excel reads UTF-8 as the system's code page and garbles accents.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's own pattern lets through a formula that has a line break in it.
const FORMULA = /^[=+\-@\t\r]/;
// As everywhere in the journal, these names hold hundredths of a pound or of a dollar.
const IN_HUNDREDTHS = /(Lb|Usd)$/;

const linesOf = (table: unknown[][]) => `${Papa.unparse(table, { escapeFormulae: FORMULA })}\r\n`;

function cellReader(column: Column) {
  const divisor = IN_HUNDREDTHS.test(column) ? 100 : 1;
  const [yes, no] = [t('csv.yes'), t('csv.no')];
  return ({ [column]: value }: CsvRow) => {
    if (typeof value === 'boolean') return value ? yes : no;
    return typeof value === 'number' ? value / divisor : value;
  };
}

/** One rectangular table under a header row. `fill` adds its rows, at once or a batch at a time. */
export function csvFile(
  name: string,
  columns: readonly Column[],
  fill: (addRows: AddRows) => Promise<void>,
): SharedFile {
  const cells = columns.map(cellReader);
  return {
    name: `tarebook-${name}.csv`,
    mimeType: 'text/csv',
    async write(append) {
      await append(BYTE_ORDER_MARK + linesOf([columns.map(column => t(`csv.columns.${column}`))]));
      await fill(async rows => {
        if (rows.length > 0) await append(linesOf(rows.map(row => cells.map(cell => cell(row)))));
      });
    },
  };
}
