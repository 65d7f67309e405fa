import {
  findByTag,
  listCylinders,
  totalCylinders,
  type CylinderFilter,
} from '../../../src/database/cylinders';
import { deleteRecord } from '../../../src/services/deletion';
import { editSite } from '../../../src/services/sites';
import { JUG, TANK } from '../../support/phone';
import { officePhone, RENTAL, type OfficePhone } from '../../support/work';

const tagsOn = async (phone: OfficePhone, filter: CylinderFilter) =>
  (await phone.read(db => listCylinders(db, filter))).items.map(cylinder => cylinder.tag);

describe('in a small fleet', () => {
  let phone: OfficePhone;
  beforeAll(async () => {
    phone = await officePhone();
    const { id: siteId } = await phone.site('Old name');
    await phone.tag({ tag: 'TB-0114', place: { at: 'truck', truck: 'Truck 7' } });
    await phone.tag({
      tag: 'TB-0115',
      refrigerantId: 'r22',
      grossLb: 20_00,
      place: { at: 'truck', truck: 'José’s van' },
    });
    await phone.tag({
      ...RENTAL,
      supplierId: await phone.supplier(),
      place: { at: 'site', siteId },
    });
    await phone.reclaim(await phone.tag(TANK));
    await deleteRecord(phone.journal, { table: 'cylinders', id: await phone.tag({ tag: 'GONE' }) });
    await editSite(phone.journal, { id: siteId, name: 'Café Montréal' });
  });

  test.each<[CylinderFilter, string[]]>([
    [{}, ['RENT-1', 'TANK-1', 'TB-0114', 'TB-0115']],
    [{ search: ' tb0114 ' }, ['TB-0114']],
    [{ search: 'R-22' }, ['TB-0115']],
    [{ search: '410a truck 7' }, ['TB-0114']],
    [{ search: "jose's van" }, ['TB-0115']],
    [{ search: 'cafe' }, ['RENT-1']],
    [{ search: 'old name' }, []],
    [{ status: 'onHand', sort: 'emptiest' }, ['TB-0115', 'TB-0114', 'RENT-1']],
    [{ status: 'in_use' }, ['TB-0115']],
    [{ status: 'away' }, ['TANK-1']],
    [{ status: 'retired' }, []],
    [{ status: 'deleted' }, ['GONE']],
    [{ ownership: 'rented' }, ['RENT-1']],
    [{ refrigerantId: 'r410a', isRecovery: false }, ['RENT-1', 'TB-0114']],
    [
      { location: { locationType: 'truck', locationLabel: 'Truck 7', locationSiteId: null } },
      ['TB-0114'],
    ],
  ])('%j lists and counts %j', async (filter, tags) => {
    expect(await tagsOn(phone, filter)).toEqual(tags);
    expect(await phone.read(db => totalCylinders(db, filter))).toMatchObject({
      count: tags.length,
    });
  });
});

test('pages of cylinders that tie in every order hold each of them once', async () => {
  const phone = await officePhone();
  await phone.receive(Array.from({ length: 60 }, (_, index) => ({ ...JUG, tag: `P-${index}` })));
  for (const sort of ['tag', 'recent', 'fullest', 'emptiest'] as const) {
    const first = await phone.read(db => listCylinders(db, { sort }));
    const last = await phone.read(db => listCylinders(db, { sort }, first.nextOffset!));
    expect(last.nextOffset).toBeNull();
    expect(new Set([...first.items, ...last.items].map(({ id }) => id)).size).toBe(60);
  }
});

test.each([
  'O\'Neil "2"',
  "x'); DROP TABLE cylinders; --",
  '50%_a?',
  'a\\b',
  '007',
  '1e5',
  'null',
  '冷媒 🧯',
  'https://example.com/c?id=7&x=[1]',
])('the tag %j is stored, found and searched for as text', async tag => {
  const phone = await officePhone();
  await phone.tag();
  await phone.tag({ tag });
  expect(await phone.read(db => findByTag(db, tag))).toMatchObject([{ tag }]);
  expect(await tagsOn(phone, { search: tag })).toEqual([tag]);
});

test('a page of pasted text in the search box finds nothing, rather than failing', async () => {
  const search = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
  expect(await tagsOn(await officePhone(), { search })).toEqual([]);
});
