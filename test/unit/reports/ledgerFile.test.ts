import sql from 'sql-template-tag';
import { correctEntry } from '../../../src/services/corrections';
import { ledgerFile } from '../../../src/services/exports/ledgerFile';
import { csvRows, parseCsv } from '../../support/csv';
import { JUG } from '../../support/phone';
import { charge, officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
beforeEach(async () => void (phone = await officePhone()));

const file = (onProgress = jest.fn()) => ledgerFile(phone.journal, onProgress);
const correctLatest = async (cylinderId: string) =>
  correctEntry(phone.journal, {
    id: (await phone.latest(cylinderId)).id,
    reason: 'Typed wrong',
    measure: { lb: 3_50 },
  });

test('it lists every entry oldest first, and a void says who, when and why but counts nowhere', async () => {
  const jug = await phone.tag();
  phone.setTime('2027-04-16T09:30');
  await phone.order([charge(jug, 5_30, { leak: true })]);
  phone.setTime('2027-04-17T08:00');
  await correctLatest(jug);

  expect(file().name).toBe('tarebook-ledger-2027-04-17.csv');
  const rows = await csvRows(file());
  expect(rows).toMatchObject([
    {
      Date: '2027-04-15',
      Entry: 'opening weight',
      Cylinder: 'JUG-1',
      'Change (lb)': '25',
      Location: 'Shop',
    },
    {
      Date: '2027-04-16',
      Time: '09:30:00',
      Void: 'Yes',
      'As entered (lb)': '5.3',
      'Change (lb)': '',
      'Counts as': 'Not counted',
      'Voided by': 'Dana',
      'Voided at (UTC)': new Date('2027-04-17T08:00').toISOString(),
      'Void reason': 'Typed wrong',
    },
    {
      Void: 'No',
      Site: 'Elm Dental',
      Leak: 'Yes',
      'Counts as': 'Charged',
      'Change (lb)': '-3.5',
      'Net after (lb)': '21.5',
      'Corrects entry ID': rows[1]!['Entry ID'],
    },
  ]);
});

test('a long ledger is written in parts, as it stood at the start, while saves carry on', async () => {
  for (const delivery of ['A', 'B', 'C'])
    await phone.receive(
      Array.from({ length: 200 }, (_, line) => ({ ...JUG, tag: `${delivery}-${line}` })),
    );
  phone.setTime('2027-04-16T09:30');
  const jug = await phone.tag();
  await phone.order([charge(jug, 5_30)]);

  const onProgress = jest.fn();
  const parts: string[] = [];
  await file(onProgress).write(async text => {
    if (parts.push(text) === 2) await correctLatest(jug);
  });

  const { rows } = parseCsv(parts.join(''));
  expect(onProgress.mock.calls).toEqual([[500 / 602], [1]]);
  expect(rows).toHaveLength(602);
  expect(new Set(rows.map(row => row['Entry ID'])).size).toBe(602);
  expect(rows.at(-1)).toMatchObject({ Void: 'No', 'Change (lb)': '-5.3' });
  expect(await phone.cylinder(jug)).toMatchObject({ netLb: 21_50 });
});

test('a write that fails part way is reported, and leaves no copy behind', async () => {
  await phone.tag();
  const append = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new Error('ENOSPC'));
  await expect(file().write(append)).rejects.toThrow('ENOSPC');
  expect(await phone.read(db => db.all(sql`SELECT name FROM temp.sqlite_schema`))).toEqual([]);
});
