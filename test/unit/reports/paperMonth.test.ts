/** @jest-environment ./test/support/zoneEnvironment.ts */
import { readHeadlines } from '../../../src/database/reports/headlines';
import { readInventory } from '../../../src/database/reports/inventory';
import { readRentals } from '../../../src/database/reports/rentals';
import { reportFile, type ReportName } from '../../../src/services/exports/reportFiles';
import { textOf } from '../../support/csv';
import { inTimeZone, ZONES } from '../../support/timeZone';
import type { OfficePhone } from '../../support/work';
import { paperMonth } from './paperMonth';

const MARCH = { month: '2027-03', today: '2027-04-15' };

describe.each(ZONES)('a month worked out on paper, in %s', zone => {
  inTimeZone(zone);
  let phone: OfficePhone;
  beforeAll(async () => void (phone = await paperMonth()));

  const linesOf = async (report: ReportName, period = MARCH) =>
    (await textOf(reportFile(phone.journal, report, period))).trim().split('\r\n');

  test('compliance', async () => {
    expect(await linesOf('compliance')).toEqual([
      'Company,Month,Record,Date,Refrigerant,Recovered (lb),Site,Address,Equipment,Equipment disposed of,Sent (lb),Recipient,Reclaimed or destroyed,Reference,Cylinder,Technician,Total recovered (lb),Total from disposed equipment (lb),Total sent (lb)',
      'Northside,2027-03,Recovery,2027-03-08,R-410A,6,Harbor Market,220 Elm St,RTU-1,No,,,,,TANK-1,Dana,,,',
      'Northside,2027-03,Recovery,2027-03-15,R-22,14.2,Elm Dental,220 Elm St,RTU-1,Yes,,,,,TANK-22,Lee,,,',
      'Northside,2027-03,Recovery,2027-03-31,R-410A,4,Harbor Market,220 Elm St,RTU-1,No,,,,,TANK-1,Dana,,,',
      'Northside,2027-03,Shipment,2027-03-22,R-22,,,,,,14.2,Tri-County,Destroyed,BOL 7,TANK-22,Dana,,,',
      'Northside,2027-03,Month total,,R-22,,,,,,,,,,,,14.2,14.2,14.2',
      'Northside,2027-03,Month total,,R-410A,,,,,,,,,,,,10,0,0',
    ]);
  });

  test('usage by site', async () => {
    expect(await linesOf('usage')).toEqual([
      'Month,Site,Address,Charged (lb),Put back (lb),Recovered (lb),Leaked (lb)',
      '2027-03,Harbor Market,220 Elm St,15.5,6,10,13.5',
      '2027-03,Elm Dental,220 Elm St,1.25,0,14.2,1.25',
      '2027-03,Idle School,220 Elm St,0,0,0,0',
    ]);
  });

  test('a deleted site has no row in a month when it was idle', async () => {
    expect((await linesOf('usage', { ...MARCH, month: '2027-04' })).slice(1)).toEqual([
      '2027-04,Harbor Market,220 Elm St,9,0,7,9',
      '2027-04,Idle School,220 Elm St,0,0,0,0',
    ]);
  });

  test('leak loss', async () => {
    expect(await linesOf('leaks')).toEqual([
      'Month,Site,Address,Equipment,Refrigerant,Leak charges,Leaked (lb),Full charge (lb),Share of full charge (%)',
      '2027-03,Harbor Market,220 Elm St,No equipment named,R-410A,1,10.5,,',
      '2027-03,Harbor Market,220 Elm St,RTU-1,R-410A,1,3,12,25',
      '2027-03,Elm Dental,220 Elm St,RTU-1,R-22,1,1.25,12,10',
    ]);
  });

  test('inventory on hand', async () => {
    expect(await linesOf('inventory')).toEqual([
      'As of,Record,Refrigerant,Cylinder,Type,Status,Location,Stock (lb),Recovered gas on hand (lb),Opening (lb),Received (lb),Recovered (lb),Charged (lb),Put back (lb),Returned (lb),Sent (lb),Written off (lb),Unaccounted (lb),Closing (lb)',
      '2027-03-31,Month balance,R-410A,,,,,,,124,100,10,15.5,6,0,0,0,-0.5,212',
      '2027-03-31,Month balance,R-22,,,,,,,10,0,14.2,1.25,0,0,14.2,0,0,8.75',
      '2027-03-31,Cylinder,R-22,JUG-22,Disposable,In use,Shop,8.75,,,,,,,,,,,',
      '2027-03-31,Cylinder,R-410A,JUG-1,Disposable,In use,Truck 2,18.5,,,,,,,,,,,',
      '2027-03-31,Cylinder,R-410A,RENT-1,Reusable,In use,Shop,89.5,,,,,,,,,,,',
      '2027-03-31,Cylinder,R-410A,RENT-2,Reusable,Full,Shop,100,,,,,,,,,,,',
      '2027-03-31,Cylinder,R-410A,TANK-1,Recovery,In use,Shop,,4,,,,,,,,,,',
    ]);
    const { gaps } = await phone.read(db => readInventory(db, MARCH));
    expect(gaps).toMatchObject([{ tag: 'JUG-1', date: '2027-03-20', unaccountedLb: -50 }]);
  });

  test('revenue per lb', async () => {
    expect(await linesOf('revenue')).toEqual([
      'Month,Refrigerant,Sold (lb),Revenue (USD),Cost (USD),Margin (USD),Margin per lb (USD),Put back (lb)',
      '2027-03,R-410A,15.5,930,217,713,46,6',
      '2027-03,R-22,1.25,156.25,52.5,103.75,83,0',
    ]);
  });

  test('open rentals, on the terms that each had then', async () => {
    expect(await linesOf('rentals')).toEqual([
      'As of,Cylinder,Refrigerant,Supplier,Return location,Held since,Due date,Days held,Days overdue,Deposit (USD)',
      '2027-03-31,RENT-1,R-410A,Depot Gas,Depot Gas dock,2027-02-20,2027-03-22,39,9,250',
      '2027-03-31,RENT-2,R-410A,Depot Gas,Depot Gas dock,2027-03-25,2027-04-24,6,0,100',
    ]);
    const { suppliers } = await phone.read(db => readRentals(db, MARCH));
    expect(suppliers).toMatchObject([{ open: 2, overdue: 1, depositUsd: 350_00 }]);
  });

  test('the running month closes today, and a rental due today is not overdue', async () => {
    expect((await linesOf('rentals', { month: '2027-04', today: '2027-04-24' })).slice(1)).toEqual([
      '2027-04-24,RENT-2,R-410A,Depot Gas,Depot Gas dock,2027-03-25,2027-04-24,30,0,100',
      '2027-04-24,RENT-1,R-22,Gulf Gas,Gulf Gas dock,2027-04-05,2027-06-04,19,0,75',
    ]);
  });

  test('the headline of each', async () => {
    expect(await phone.read(db => readHeadlines(db, MARCH))).toMatchObject({
      recoveredLb: 24_20,
      chargedLb: 16_75,
      leakedLb: 14_75,
      stockLb: 216_75,
      marginPerLb: 48_76,
      openRentals: 2,
    });
  });
});
