import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { openJournal } from '../../../src/services/journal';
import { DEFAULT_PREFERENCES, savePreferences } from '../../../src/services/preferences';
import { addRefrigerant } from '../../../src/services/refrigerants';
import type { Service } from '../../../src/services/service';
import { refusalOf, testPhone } from '../../support/phone';

const FOLDER = join(__dirname, '../../../src/services');

// Read from the folder, so a new service must either need the PIN or be added to the list below.
const SERVICES = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' })
  .filter(file => file.endsWith('.ts'))
  .flatMap(file =>
    Object.entries(
      jest.requireActual<Record<string, Service<unknown, unknown>>>(join(FOLDER, file)),
    ),
  )
  .filter(([, exported]) => typeof exported === 'function' && 'preview' in exported);

const OPEN_TO_ALL = [
  ...[
    'addEquipment',
    'addRefrigerant',
    'addSite',
    'tagCylinder',
    'receiveStock',
    'saveOrder',
    'continueOrder',
  ],
  ...[
    'weighCylinder',
    'transferCylinder',
    'changeGas',
    'markEmpty',
    'retireCylinder',
    'returnCylinder',
    'sendForReclamation',
  ],
];

const UNPRICED_GAS = {
  code: 'R-507A',
  safetyClass: null,
  specificGravity: null,
  pricePerLb: null,
  costPerLb: null,
};

test('every service needs the PIN, but for a technician’s everyday work', async () => {
  const { journal } = await testPhone();
  const open: string[] = [];
  for (const [name, save] of SERVICES) {
    // The gate comes before the input is looked at, so any input gets as far as it.
    const failure = await save(journal, UNPRICED_GAS).then(
      () => null,
      (error: Error) => error.message,
    );
    if (failure !== 'needsPin') open.push(name);
  }
  expect(open.sort()).toEqual([...OPEN_TO_ALL].sort());
});

test.each(['pricePerLb', 'costPerLb', 'specificGravity'])(
  'adding a gas with its %s needs the PIN',
  async field => {
    const { journal } = await testPhone();
    expect(
      await refusalOf(addRefrigerant(journal, { ...UNPRICED_GAS, [field]: 1000 })),
    ).toMatchObject({ code: 'needsPin' });
  },
);

test('every service needs the technician’s name, and a preview needs neither name nor PIN', async () => {
  const { journal } = await testPhone();
  await savePreferences(journal, { technician: '' });
  for (const [, save] of SERVICES)
    expect(await refusalOf(save(journal, {}))).toMatchObject({ code: 'needsTechnician' });
  expect(
    await addRefrigerant.preview(journal, { ...UNPRICED_GAS, pricePerLb: 1000 }),
  ).toMatchObject({ id: 'r507a' });
});

test('the name is remembered after a restart, and asked for again if it cannot be read', async () => {
  const { parts } = await testPhone();
  expect((await openJournal(parts)).preferences.technician).toBe('Dana');
  await parts.storage.setItem('preferences', '{"technician":"Da');
  expect((await openJournal(parts)).preferences).toEqual(DEFAULT_PREFERENCES);
});
