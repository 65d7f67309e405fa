import { continueOrder, MAX_ORDER_LINES } from '../../../src/services/orders';
import { refusalOf } from '../../support/phone';
import { charge, officePhone, type OfficePhone } from '../../support/work';

let phone: OfficePhone;
let jug: string;
beforeEach(async () => {
  phone = await officePhone();
  jug = await phone.tag();
});

test('saving closes an order, which then takes no more lines', async () => {
  const lines = [charge(jug, 1_00)];
  const { id: orderId, status } = await phone.order(lines);
  expect(status).toBe('closed');
  expect(await refusalOf(continueOrder(phone.journal, { orderId, lines }))).toMatchObject({
    code: 'orderNotOpen',
  });
});

test('an open order may start empty, and a later visit has its own date and technician', async () => {
  expect(await refusalOf(phone.order([]))).toMatchObject({ code: 'orderIsEmpty' });
  const workplace = await phone.workplace();
  const { id: orderId } = await phone.order([], { ...workplace, keepOpen: true });

  phone.setTime('2027-04-16T08:00');
  await continueOrder(phone.journal, { orderId, technician: 'Marcus', lines: [charge(jug, 2_00)] });
  expect(await phone.latest(jug)).toMatchObject({
    ...workplace,
    serviceOrderId: orderId,
    date: '2027-04-16',
    technician: 'Marcus',
  });
  expect(await phone.record('serviceOrders', orderId)).toMatchObject({
    status: 'closed',
    date: '2027-04-15',
    technician: 'Dana',
  });
});

test('equipment must be at the order’s site', async () => {
  const { equipmentId } = await phone.workplace();
  expect(await refusalOf(phone.order([charge(jug, 1_00)], { equipmentId }))).toMatchObject({
    field: 'equipmentId',
  });
});

test('a line on a cylinder that this phone does not have is the one blamed', async () => {
  const refusal = await refusalOf(phone.order([charge(jug, 1_00), charge('elsewhere', 1_00)]));
  expect(refusal).toMatchObject({ code: 'notFound', field: 'lines.1' });
});

test('an order takes lines up to its limit', async () => {
  const lines = Array.from({ length: MAX_ORDER_LINES + 1 }, () => charge(jug, 10));
  expect(await refusalOf(phone.order(lines))).toMatchObject({ code: 'tooManyLines' });
  await phone.order(lines.slice(1));
  expect(await phone.cylinder(jug)).toMatchObject({ netLb: 20_00 });
});

test('two saves at once are checked one after the other', async () => {
  const outcomes = await Promise.allSettled(
    [15_00, 15_00].map(lb => phone.order([charge(jug, lb)])),
  );
  expect(outcomes.map(outcome => outcome.status)).toEqual(['fulfilled', 'rejected']);
  expect(await phone.cylinder(jug)).toMatchObject({ netLb: 10_00 });
});
