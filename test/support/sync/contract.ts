import { randomUUID } from 'node:crypto';
import { editRow, type Row } from '../../../src/domain/rows';
import { formatSyncCode, type Invitation } from '../../../src/domain/syncCode';
import type { SyncAccess } from '../../../src/platform';
import { caller, changeOf, entryRow, siteRow, STAMP, voided } from './samples';

interface ServerUnderTest {
  access: Pick<SyncAccess, 'connect'>;
  createCompany(name: string): Promise<Invitation>;
}

const withFields = (row: Row, fields: object): Row => ({
  ...row,
  fields: { ...row.fields, ...fields },
});
const twice = (row: Row) => [row, row];
const manyLaterFields = Object.fromEntries([...'abcdefghi'].map(name => [name, 'x'.repeat(4000)]));

const BAD_CHANGES: [what: string, reason: string, rows: Row[]][] = [
  ['a NUL', 'invalid', [siteRow({ name: 'Elm\0' })]],
  ['half an emoji', 'invalid', [siteRow({ notes: '🧊'.slice(0, 1) })]],
  ['February 30', 'invalid', [entryRow({ date: '2027-02-30' })]],
  ['a fraction of a hundredth', 'invalid', [entryRow({ lb: 3.5 })]],
  ['text past its limit', 'invalid', [siteRow({ notes: 'x'.repeat(4001) })]],
  ['an unknown table', 'invalid', [{ ...siteRow(), table: 'companies' as 'sites' }]],
  ['a missing field', 'invalid', [siteRow({ name: undefined })]],
  ['a nested later field', 'invalid', [withFields(siteRow(), { photo: {} })]],
  ['a reserved field name', 'invalid', [withFields(siteRow(), { constructor: 1 })]],
  ['an id among the fields', 'invalid', [withFields(siteRow(), { id: '\0' })]],
  ['a stamp past updatedAt', 'invalid', [{ ...siteRow(), stamps: { name: 9e15 } }]],
  ['an enormous row', 'tooLarge', [withFields(siteRow(), manyLaterFields)]],
  ['a repeated id', 'repeatedId', twice(entryRow())],
];

/** What every sync server does, real or not. */
export function describeSyncContract(serverUnderTest: () => ServerUnderTest): void {
  async function newCompany() {
    const name = `Air ${randomUUID()}`;
    const invitation = await serverUnderTest().createCompany(name);
    const withCode = (code: string) =>
      caller(serverUnderTest().access.connect({ ...invitation, code }));
    return { name, code: invitation.code, withCode, ...withCode(invitation.code) };
  }

  test('a pull gives back what was pushed, exactly, and names the company', async () => {
    const { push, pull, records, name } = await newCompany();
    const notes = `'); DROP TABLE rows; -- "\\ \n\t\u2028 Café 🧊`;
    const rows = [siteRow({ notes, lat: 47.606209 }), entryRow({ leak: true })];
    expect((await push(changeOf(...rows))).rejected).toEqual([]);
    expect(await records()).toEqual(rows);
    expect((await pull()).company).toEqual({ id: expect.any(String), name, rowCount: 3 });
  });

  test('pages follow one another, and the last says so', async () => {
    const { push, pull } = await newCompany();
    const start = await pull();
    const rows = [siteRow(), siteRow(), siteRow(), siteRow()];
    await push(changeOf(...rows));
    const first = await pull({ since: start.since, limit: 2 });
    const second = await pull({ since: first.since, limit: 2 });
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.rows, ...second.rows]).toEqual(rows);
    expect(await pull({ since: second.since })).toMatchObject({ rows: [], since: second.since });
  });

  test('a repeated push changes nothing and gives others nothing to pull', async () => {
    const { push, pull } = await newCompany();
    const change = changeOf(siteRow(), voided(entryRow(), 'Lee'));
    await push(change);
    const { since } = await pull();
    expect((await push(change)).rejected).toEqual([]);
    expect(await pull({ since })).toMatchObject({ rows: [], company: { rowCount: 3 } });
  });

  test('edits merge by field, and a later version’s field survives an older one', async () => {
    const { push, records } = await newCompany();
    const site = siteRow();
    await push(changeOf(editRow(site, { name: 'Later', gateCode: '12' }, STAMP + 9)));
    await push(changeOf(editRow(site, { name: 'Earlier', notes: 'Ladder' }, STAMP + 5)));
    expect(await records()).toMatchObject([
      { fields: { name: 'Later', notes: 'Ladder', gateCode: '12' }, updatedAt: STAMP + 9 },
    ]);
  });

  test('a phone whose edit loses pulls the winner again', async () => {
    const { push, pull, records } = await newCompany();
    const site = siteRow();
    await push(changeOf(editRow(site, { name: 'Winner' }, STAMP + 9)));
    const { since } = await pull();
    await push(changeOf(editRow(site, { name: 'Loser' }, STAMP + 5)));
    expect(await records(since)).toMatchObject([{ fields: { name: 'Winner' } }]);
  });

  test('a transaction changes once, to voided, whatever the stamps', async () => {
    const { push, records } = await newCompany();
    const entry = entryRow();
    const restamped = { ...entry, updatedAt: STAMP + 500 };
    await push(changeOf(restamped));
    await push(changeOf(voided(entry, 'Lee')));
    const rewrite = changeOf(editRow(entry, { lb: 1 }, STAMP + 900));
    const { rejected } = await push(
      changeOf(restamped),
      changeOf(voided(restamped, 'Tom')),
      rewrite,
    );
    expect(rejected).toEqual([{ id: rewrite.id, reason: 'entryRewritten' }]);
    expect((await records()).map(row => row.fields)).toEqual([voided(entry, 'Lee').fields]);
  });

  test('each bad change is rejected alone and whole, and the rest go in', async () => {
    const { push, records } = await newCompany();
    const good = changeOf(siteRow());
    const bad = BAD_CHANGES.map(([id, , rows]) => ({ ...changeOf(siteRow(), ...rows), id }));
    const { rejected } = await push(...bad, good, { ...changeOf(siteRow()), id: good.id });
    expect(rejected).toMatchObject([
      ...BAD_CHANGES.map(([id, reason]) => ({ id, reason })),
      { id: good.id, reason: 'repeatedId' },
    ]);
    expect(await records()).toEqual(good.rows);
  });

  test('a stamp over a minute ahead is refused, not clamped', async () => {
    const { push, pull, records } = await newCompany();
    const { wallTime } = await pull();
    const near = changeOf(siteRow({}, wallTime + 60_000));
    const far = changeOf(siteRow({}, wallTime + 180_000));
    expect((await push(far, near)).rejected).toEqual([{ id: far.id, reason: 'futureStamp' }]);
    expect(await records()).toEqual(near.rows);
  });

  test('a time that the server never gave out is answered with a reset', async () => {
    const { client, push, pull, records } = await newCompany();
    const early = (await pull()).serverTime;
    const { serverTime } = await push();
    expect(await pull({ seen: early })).toMatchObject({ serverTime });
    for (const seen of ['0', String(BigInt(serverTime) + 1n)]) {
      expect(await pull({ seen })).toEqual({ reset: true });
      expect(await client.push({ seen, changes: [changeOf(siteRow())] })).toEqual({ reset: true });
    }
    expect(await records()).toEqual([]);
  });

  test('5,000 rows go in one push, and 5,001 are refused', async () => {
    const { push, records } = await newCompany();
    const change = changeOf(...Array.from({ length: 5000 }, () => entryRow()));
    await expect(push(change, changeOf(siteRow()))).rejects.toMatchObject({ kind: 'tooLarge' });
    await push(change);
    expect(await records()).toHaveLength(5000);
  });

  test('a code is read as people type it, and an unknown one opens nothing', async () => {
    const { code, withCode, name } = await newCompany();
    expect((await withCode(formatSyncCode(code).toLowerCase()).pull()).company.name).toBe(name);
    const stranger = withCode('0'.repeat(20));
    await expect(stranger.push(changeOf(siteRow()))).rejects.toMatchObject({ kind: 'badCode' });
    await expect(stranger.pull()).rejects.toMatchObject({ kind: 'badCode' });
  });

  test('one company can neither read nor write another’s rows', async () => {
    const [ours, theirs] = [await newCompany(), await newCompany()];
    const [site, entry] = [siteRow({ notes: 'Ours' }), entryRow()];
    await ours.push(changeOf(site, entry));
    expect(await theirs.records()).toEqual([]);

    const sameIds = [siteRow({ id: site.id }, STAMP - 1), voided(entry, 'Them')];
    await theirs.push(changeOf(...sameIds));
    expect(await ours.records()).toEqual([site, entry]);
    expect(await theirs.records()).toEqual(sameIds);
    expect((await theirs.pull()).company.id).not.toBe((await ours.pull()).company.id);
  });
}
