import { findByTag } from '../../../src/database/cylinders';
import { refusalMessage } from '../../../src/i18n/words';
import { editCylinder } from '../../../src/services/cylinders';
import { deleteRecord } from '../../../src/services/deletion';
import { generateTags } from '../../../src/services/tags';
import { refusalOf } from '../../support/phone';
import { officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
beforeEach(async () => void (phone = await officePhone()));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['TB-0114', ' tb-0114 '],
  ['036000291452', '0036000291452'],
])('%j and %j are one cylinder', async (tag, twin) => {
  const id = await phone.tag({ tag });
  expect(await phone.read(db => findByTag(db, twin))).toMatchObject([{ id }]);
  const refusal = await refusalOf(phone.tag({ tag: twin }));
  expect(refusal).toMatchObject({ field: 'tag', values: { cylinderId: id } });
  expect(refusalMessage(refusal)).toBe(`Tag already on cylinder ${tag}`);
});

test.each([' ', 'x'.repeat(201)])('a blank or endless tag is refused', async tag => {
  expect(await refusalOf(phone.tag({ tag }))).toMatchObject({ code: 'invalid', field: 'tag' });
});

test('retagging frees the old tag, and cannot take another cylinder’s', async () => {
  const id = await phone.tag({ tag: 'A' });
  await editCylinder(phone.journal, { id, tag: 'b' });
  await editCylinder(phone.journal, { id, tag: 'B' });
  await phone.tag({ tag: 'A' });
  expect(await refusalOf(editCylinder(phone.journal, { id, tag: 'a' }))).toMatchObject({
    code: 'tagTaken',
  });
});

test('a deleted cylinder’s tag leads back to it, to be restored', async () => {
  const id = await phone.tag();
  await deleteRecord(phone.journal, { table: 'cylinders', id });
  expect(await refusalOf(phone.tag())).toMatchObject({
    code: 'tagOnDeleted',
    values: { cylinderId: id },
  });
});

test('generated tags pass over those in use and each other', async () => {
  await phone.tag({ tag: 'tb-22222' });
  const random = jest.spyOn(Math, 'random');
  for (const draw of [0, 0.04, 0.04, 0.99].flatMap(draw => Array<number>(5).fill(draw)))
    random.mockReturnValueOnce(draw);
  expect(await generateTags(phone.journal, 2)).toEqual(['TB-33333', 'TB-ZZZZZ']);
});
