import { weighCylinder } from '../../../src/services/cylinderActions';
import { foreseeLines, type DraftLine, type DraftOrder } from '../../../src/services/lineOutlook';
import { TANK } from '../../support/phone';
import { charge, officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let jug: string;
beforeEach(async () => {
  phone = await officePhone();
  jug = await phone.tag({ date: '2027-04-01' });
});

const foresee = (lines: DraftLine[], rest?: Partial<DraftOrder>) =>
  foreseeLines(phone.journal, { equipmentId: null, lines, ...rest });
const unmeasured = (cylinderId: string | null, kind: DraftLine['kind'] = 'charge') => ({
  kind,
  cylinderId,
  measure: null,
});

test('“before” comes from the book after the order’s earlier lines', async () => {
  expect(await foresee([charge(jug, 3_50), unmeasured(jug), unmeasured(null)])).toMatchObject([
    { book: { grossLb: 35_00 }, result: { lb: 3_50, after: { netLb: 21_50 } }, refusal: null },
    { book: { grossLb: 31_50 }, result: null, refusal: null },
    { book: null },
  ]);
});

test('a back-dated line sees the book of its day, and is told when that is before tagging', async () => {
  await phone.order([charge(jug, 5_00)]);
  expect(await foresee([unmeasured(jug)], { date: '2027-04-10' })).toMatchObject([
    { book: { grossLb: 35_00 }, isBeforeTagging: false },
  ]);
  expect(await foresee([unmeasured(jug)], { date: '2027-03-10' })).toMatchObject([
    { isBeforeTagging: true },
  ]);
});

test('it says how far the book was off, and which line is at fault', async () => {
  expect(await foresee([charge(jug, [33_00, 30_00]), charge(jug, 21_00)])).toMatchObject([
    { result: { lb: 3_00, unaccountedLb: -2_00 }, refusal: null },
    { refusal: { code: 'belowZero', values: { allowedLb: 20_00 } } },
  ]);
});

test('an expired tank is flagged for a recovery as soon as it is chosen', async () => {
  const tank = await phone.tag({ ...TANK, dotExpiry: '2027-04-14' });
  expect(await foresee([unmeasured(tank, 'recover'), unmeasured(tank)])).toMatchObject([
    { isDotExpired: true },
    { isDotExpired: false },
  ]);
});

describe('after a weighing that found 2.50 lb missing', () => {
  let entryId: string;
  beforeEach(async () => {
    ({ entryId } = await weighCylinder(phone.journal, { cylinderId: jug, grossLb: 32_50 }));
  });

  test.each<[Parameters<typeof charge>[1], boolean]>([
    [2_50, true],
    [[35_00, 32_50], true],
    [2_00, false],
  ])('a charge of %j is offered the place before it: %s', async (measure, isOffered) => {
    expect(await foresee([charge(jug, measure)])).toMatchObject([
      { result: { gap: isOffered ? { entryId } : null } },
    ]);
  });
});

test('a cylinder that does not fit is refused before any weight is typed, and ahead of a slip in one', async () => {
  const { equipmentId } = await phone.workplace('r22');
  const unfit = (code: string) => [{ isUnfit: true, result: null, refusal: { code } }];
  expect(await foresee([unmeasured(jug, 'recover')])).toMatchObject(unfit('notRecoveryCylinder'));
  expect(await foresee([unmeasured(jug)], { equipmentId })).toMatchObject(unfit('wrongGas'));
  expect(await foresee([charge(jug, [30_00, 35_00])], { equipmentId })).toMatchObject(
    unfit('wrongGas'),
  );
});

test('a tank that is switched stops at the new gas’s limit, also while After is half typed', async () => {
  const { equipmentId } = await phone.workplace('r410a');
  const tank = await phone.tag({
    ...TANK,
    refrigerantId: 'r22',
    capacityLb: 24_90,
    waterCapacityLb: 26_20,
  });
  const line = { ...unmeasured(tank, 'recover'), switchGas: true, measure: { afterGrossLb: 2_00 } };
  expect(await foresee([line], { equipmentId })).toMatchObject([
    { stopAtLb: 39_19, switchedTo: 'R-410A', isUnfit: false, refusal: { code: 'swapped_recover' } },
  ]);
});
