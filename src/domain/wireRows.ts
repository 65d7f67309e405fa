import { z } from 'zod';
import { UNUSED_ENTRY_FIELDS } from './ledger/entries';
import { recordSchemas, TABLES } from './records';
import { blankFields, type Fields, type Row } from './rows';
import { isStorable, TEXT_LIMITS } from './text';

/** A row as it travels and as the server keeps it: a transaction leaves out its unused fields. */
export type WireRow = Row;

// It has a slot for every field, since filling a copy's slots is far quicker than adding them.
const BLANK_ENTRY: Fields = { ...blankFields('transactions'), ...UNUSED_ENTRY_FIELDS };

export function packRow(row: Row): WireRow {
  if (row.table !== 'transactions') return row;
  const fields: Fields = {};
  for (const field in row.fields) {
    const value = row.fields[field] ?? null;
    if (value !== BLANK_ENTRY[field]) fields[field] = value;
  }
  return { ...row, fields };
}

export const unpackRow = (row: WireRow): Row =>
  row.table === 'transactions' ? { ...row, fields: { ...BLANK_ENTRY, ...row.fields } } : row;

const stamp = z.int().min(0);
const fieldName = z
  .string()
  .regex(/^[a-z][A-Za-z0-9]{0,39}$/)
  .refine(name => name !== 'id' && !(name in Object.prototype), 'Is a reserved name');

const envelope = z
  .object({
    table: z.enum(TABLES),
    id: recordSchemas.settings.shape.id,
    fields: z.custom<Fields>(
      fields => typeof fields === 'object' && fields !== null,
      'Expected an object',
    ),
    updatedAt: stamp,
    stamps: z.record(fieldName, stamp).optional(),
  })
  .refine(
    ({ stamps, updatedAt }) => !stamps || Object.values(stamps).every(each => each <= updatedAt),
    'Has a stamp later than its updatedAt',
  );

/** A field that only a later version knows, as its name and its value. */
const laterField = z.tuple([
  fieldName,
  z.union([
    z.string().max(TEXT_LIMITS.notes).refine(isStorable),
    z.number(),
    z.boolean(),
    z.null(),
  ]),
]);

const withoutId = (record: z.ZodObject) => record.omit({ id: true });
const FIELD_SCHEMAS = new Map(TABLES.map(table => [table, withoutId(recordSchemas[table])]));

const inWords = ({ issues: [issue] }: z.ZodError) =>
  [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ').slice(0, 200);

/** Validates and unpacks `sent`, or returns its first validation error as `flaw`. */
export function readWireRow(sent: unknown): Row | { flaw: string } {
  const outer = envelope.safeParse(sent);
  if (!outer.success) return { flaw: inWords(outer.error) };
  const row = unpackRow(outer.data);
  const error = FIELD_SCHEMAS.get(row.table)?.safeParse(row.fields).error;
  if (error) return { flaw: inWords(error) };

  const { shape } = recordSchemas[row.table];
  for (const field in outer.data.fields) {
    const isKnownField = field !== 'id' && Object.hasOwn(shape, field);
    if (!isKnownField && !laterField.safeParse([field, row.fields[field]]).success)
      return { flaw: 'Has an unknown field whose name or value cannot be stored' };
  }
  return row;
}
