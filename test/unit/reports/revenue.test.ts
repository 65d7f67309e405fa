import { readRevenue } from '../../../src/database/reports/revenue';
import { reportFile } from '../../../src/services/exports/reportFiles';
import { editRefrigerant } from '../../../src/services/refrigerants';
import { csvRows } from '../../support/csv';
import { TANK } from '../../support/phone';
import { charge, officePhone, recovery, type OfficePhone } from '../../support/work';

const APRIL = { month: '2027-04', today: '2027-04-15' };

let phone: OfficePhone;
let jug: string;

beforeEach(async () => {
  phone = await officePhone();
  jug = await phone.tag();
});

const price = (pricePerLb: number | null, costPerLb: number | null = 14_00) =>
  editRefrigerant(phone.journal, { id: 'r410a', pricePerLb, costPerLb });
const sell = (lb: number) => phone.order([charge(jug, lb)]);
const totals = async () => (await phone.read(db => readRevenue(db, APRIL))).totals;
const exported = () => csvRows(reportFile(phone.journal, 'revenue', APRIL));

test('gas put back earns and costs nothing', async () => {
  await price(60_00);
  const tank = await phone.tag(TANK);
  await phone.order([recovery(tank, 6_00), charge(tank, 6_00), charge(jug, 2_00)]);
  expect(await totals()).toEqual({
    soldLb: 2_00,
    putBackLb: 6_00,
    revenueUsd: 120_00,
    costUsd: 28_00,
    marginUsd: 92_00,
    marginPerLb: 46_00,
  });
});

test('a gas that was only put back needs no price', async () => {
  await price(60_00);
  const tank = await phone.tag({ ...TANK, refrigerantId: 'r22' });
  await phone.order([recovery(tank, 6_00), charge(tank, 6_00)]);
  expect(await totals()).toMatchObject({ soldLb: 0, revenueUsd: 0, marginPerLb: null });
  await sell(2_00);
  expect(await totals()).toMatchObject({ revenueUsd: 120_00, marginPerLb: 46_00 });
});

test('a charge keeps the price and cost that it was saved with', async () => {
  await price(60_00);
  await sell(10_00);
  await price(75_00, 20_00);
  expect(await totals()).toMatchObject({ revenueUsd: 600_00, costUsd: 140_00 });
});

test('a charge saved with no price has none until one is set, and then takes today’s', async () => {
  await sell(10_00);
  expect(await totals()).toMatchObject({ soldLb: 10_00, revenueUsd: null, costUsd: null });
  await price(75_00);
  expect(await totals()).toMatchObject({ revenueUsd: 750_00, costUsd: 140_00 });
});

test('a gas that is priced for only part of its lb has no revenue, and is blank in the file', async () => {
  await price(60_00);
  await sell(10_00);
  await price(null);
  await sell(1_00);
  expect(await totals()).toMatchObject({ revenueUsd: null, costUsd: 154_00, marginUsd: null });
  expect(await exported()).toMatchObject([
    {
      'Sold (lb)': '11',
      'Revenue (USD)': '',
      'Cost (USD)': '154',
      'Margin (USD)': '',
      'Margin per lb (USD)': '',
    },
  ]);
});

test('one gas with no price leaves the total unknown, and the other gas’s figures stand', async () => {
  await price(60_00);
  await sell(10_00);
  await phone.order([charge(await phone.tag({ tag: 'JUG-22', refrigerantId: 'r22' }), 1_00)]);
  expect(await totals()).toMatchObject({ soldLb: 11_00, revenueUsd: null, marginPerLb: null });
  expect(await exported()).toMatchObject([{ 'Revenue (USD)': '600' }, { 'Revenue (USD)': '' }]);
});

test('a price of zero is a price, and the loss is a negative number in the file', async () => {
  await price(0);
  await sell(2_50);
  await price(60_00);
  expect(await exported()).toMatchObject([
    { 'Revenue (USD)': '0', 'Margin (USD)': '-35', 'Margin per lb (USD)': '-14' },
  ]);
});

test('each charge is rounded to the cent, as on its invoice', async () => {
  await price(10_01);
  await sell(50);
  await sell(50);
  expect(await totals()).toMatchObject({ revenueUsd: 10_02 });
});
