import { listTruckNames } from '../../../src/database/cylinders';
import {
  changeGas,
  markEmpty,
  retireCylinder,
  returnCylinder,
  transferCylinder,
  weighCylinder,
} from '../../../src/services/cylinderActions';
import { refusalOf, TANK } from '../../support/phone';
import { charge, officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
beforeEach(async () => void (phone = await officePhone()));

test.each([
  [10_05, 'empty'],
  [10_06, 'in_use'],
  [33_74, 'in_use'],
  [33_75, 'full'],
])('a 25 lb jug with a 10 lb tare, tagged at %i, is %s', async (grossLb, status) => {
  expect(await phone.cylinder(await phone.tag({ grossLb }))).toMatchObject({ status });
});

test.each([
  [17_05, 'empty'],
  [17_06, 'in_use'],
  [37_89, 'in_use'],
  [37_90, 'full'],
])('a 22 lb recovery tank with a 17 lb tare, weighed at %i, is %s', async (grossLb, status) => {
  const { state } = await weighCylinder(phone.journal, {
    cylinderId: await phone.tag(TANK),
    grossLb,
  });
  expect(state).toMatchObject({ status });
});

test('a jug is full until its first charge, whatever the scale says', async () => {
  const cylinderId = await phone.tag();
  expect((await weighCylinder(phone.journal, { cylinderId, grossLb: 33_00 })).state.status).toBe(
    'full',
  );
  await phone.order([charge(cylinderId, 1)]);
  expect((await weighCylinder(phone.journal, { cylinderId, grossLb: 35_00 })).state.status).toBe(
    'in_use',
  );
});

test('a truck’s name is matched to one in use without regard to case or spacing', async () => {
  await phone.tag({ place: { at: 'truck', truck: 'Truck 2' } });
  const move = {
    cylinderId: await phone.tag(TANK),
    place: { at: 'truck', truck: 'TRUCK2' },
  } as const;
  await transferCylinder(phone.journal, move);
  expect(await phone.read(listTruckNames)).toEqual(['Truck 2']);
  expect(await phone.latest(move.cylinderId)).toMatchObject({
    fromLocationType: 'shop',
    locationLabel: 'Truck 2',
  });
  expect(await refusalOf(transferCylinder(phone.journal, move))).toMatchObject({
    code: 'alreadyThere',
  });
});

test('the gas changes only once the cylinder has been emptied, which writes off the heel', async () => {
  const cylinderId = await phone.tag({ type: 'reusable' });
  await phone.order([charge(cylinderId, 24_60)]);
  const toR22 = () => changeGas(phone.journal, { cylinderId, refrigerantId: 'r22' });
  expect(await refusalOf(toR22())).toMatchObject({ code: 'gasChangedWhileHolding' });

  expect(await markEmpty(phone.journal, { cylinderId })).toMatchObject({
    movedLb: 40,
    state: { status: 'empty' },
  });
  await toR22();
  expect(await refusalOf(toR22())).toMatchObject({ code: 'sameGas' });
  expect(await phone.balance()).toMatchObject({
    charged: 24_60,
    writtenOff: 40,
    unaccounted: 0,
    closing: 0,
  });
});

test('a retired cylinder’s gas is written off, and it takes no more work', async () => {
  const cylinderId = await phone.tag();
  await retireCylinder(phone.journal, { cylinderId, retireReason: 'condemned' });
  expect(await phone.balance()).toMatchObject({ writtenOff: 25_00, closing: 0 });
  expect(await refusalOf(phone.order([charge(cylinderId, 1_00)]))).toMatchObject({
    code: 'usedWhileAway',
  });
  expect(
    await refusalOf(phone.receive([{ cylinderId, refrigerantId: 'r410a', grossLb: 35_00 }])),
  ).toMatchObject({ code: 'receivedWhileRetired' });
});

describe('recovered gas', () => {
  let cylinderId: string;
  beforeEach(async () => void (cylinderId = await phone.tag({ ...TANK, grossLb: 32_00 })));

  test('cannot be written off, scrapped or returned', async () => {
    const { journal } = phone;
    const saves = [
      markEmpty(journal, { cylinderId }),
      retireCylinder(journal, { cylinderId, retireReason: 'scrapped' }),
      retireCylinder(journal, { cylinderId, retireReason: 'condemned' }),
      phone.supplier().then(supplierId => returnCylinder(journal, { cylinderId, supplierId })),
    ];
    for (const refusal of await Promise.all(saves.map(refusalOf)))
      expect(refusal).toMatchObject({ code: 'recoveredGasDiscarded', values: { netLb: 15_00 } });
  });

  test.each(['lost', 'stolen'] as const)('can be %s', async retireReason => {
    expect(await retireCylinder(phone.journal, { cylinderId, retireReason })).toMatchObject({
      movedLb: 15_00,
    });
  });

  test('is sent as the paperwork says, within reason, and the rest is unaccounted', async () => {
    expect(await refusalOf(phone.reclaim(cylinderId, { lb: 145_00 }))).toMatchObject({
      code: 'shipmentTooLarge',
      field: 'lb',
    });
    expect(await phone.reclaim(cylinderId, { lb: 14_50 })).toMatchObject({
      movedLb: 14_50,
      unaccountedLb: -50,
      state: {
        netLb: 0,
        status: 'at_reclaim',
        locationType: 'reclaimer',
        locationLabel: 'Tri-County',
      },
    });
  });
});
