import { readFilterChoices } from '../../../src/database/cylinderChoices';
import {
  listCylinders,
  totalCylinders,
  type CylinderFilter,
} from '../../../src/database/cylinders';
import { retireCylinder, sendForReclamation } from '../../../src/services/cylinderActions';
import { deleteRecord } from '../../../src/services/deletion';
import { editSite } from '../../../src/services/sites';
import { TANK, testPhone, type TestPhone } from '../../support/phone';

const createTruckLocation = (truck: string) => ({ at: 'truck', truck }) as const;

async function listTags(phone: TestPhone, filter: CylinderFilter, offset = 0) {
  const { items } = await phone.read(db => listCylinders(db, filter, offset));
  return items.map(({ tag }) => tag);
}

test('the filter offers each truck and site that holds a cylinder, under its present name', async () => {
  const phone = await testPhone();
  const { id: siteId } = await phone.site('Elm Dental');
  await phone.tag({ tag: 'A', place: { at: 'site', siteId } });
  phone.unlock();
  await editSite(phone.journal, { id: siteId, name: 'Ash Dental' });
  await phone.tag({ tag: 'B', place: { at: 'site', siteId } });
  await phone.tag({ tag: 'C', place: createTruckLocation('Truck 10'), refrigerantId: 'r22' });
  await phone.tag({ tag: 'D', place: createTruckLocation('Truck 2') });
  await phone.tag({ tag: 'E' });
  const cylinderId = await phone.tag({ tag: 'F', place: createTruckLocation('Sold van') });
  await retireCylinder(phone.journal, { cylinderId, retireReason: 'lost' });

  const { gasIds, trucksAndSites } = await phone.read(readFilterChoices);
  expect(gasIds.sort()).toEqual(['r22', 'r410a']);
  const tagsByLocation = trucksAndSites.map(async location => [
    location.locationLabel,
    await listTags(phone, { location }),
  ]);
  expect(await Promise.all(tagsByLocation)).toEqual([
    ['Truck 2', ['D']],
    ['Truck 10', ['C']],
    ['Ash Dental', ['A', 'B']],
  ]);
});

test('a journal whose only cylinder was deleted still has a list to restore it from', async () => {
  const phone = await testPhone();
  expect((await phone.read(readFilterChoices)).hasCylinders).toBe(false);
  const id = await phone.tag();
  phone.unlock();
  await deleteRecord(phone.journal, { table: 'cylinders', id });

  expect((await phone.read(readFilterChoices)).hasCylinders).toBe(true);
  expect(await listTags(phone, {})).toEqual([]);
  expect(await listTags(phone, { status: 'deleted' })).toEqual(['JUG-1']);
});

test('a location with no label finds the cylinders at every reclaimer', async () => {
  const phone = await testPhone();
  await phone.tag();
  for (const recipient of ['Acme', 'Tri-County']) {
    const cylinderId = await phone.tag({ ...TANK, tag: `At ${recipient}` });
    await sendForReclamation(phone.journal, { cylinderId, recipient, outcome: 'reclaimed' });
  }
  const location = {
    locationType: 'reclaimer',
    locationLabel: null,
    locationSiteId: null,
  } as const;
  expect(await listTags(phone, { location })).toEqual(['At Acme', 'At Tri-County']);
});

test('every sort pages through each cylinder once, and the totals cover all the pages', async () => {
  const phone = await testPhone();
  const tags = Array.from({ length: 35 }, (_, index) => `J-${index + 10}`);
  for (const tag of tags) {
    phone.wait(1000);
    await phone.tag({ tag, grossLb: { 'J-20': 35_00, 'J-30': 11_00 }[tag] ?? 20_00 });
  }

  for (const [sort, expectedFirstTag] of [
    ['tag', 'J-10'],
    ['recent', 'J-44'],
    ['fullest', 'J-20'],
    ['emptiest', 'J-30'],
  ] as const) {
    const listedTags = [
      ...(await listTags(phone, { sort })),
      ...(await listTags(phone, { sort }, 30)),
    ];
    expect(listedTags[0]).toBe(expectedFirstTag);
    expect(listedTags.sort()).toEqual(tags);
  }
  expect(await phone.read(db => totalCylinders(db, {}))).toEqual({ count: 35, netLb: 356_00 });
});
