import { screen } from '@testing-library/react-native';
import { editCylinder } from '../../../src/services/cylinders';
import { setPin } from '../../../src/services/pin';
import { carryRows } from '../../support/journals';
import { testPhone, type TestPhone } from '../../support/phone';
import {
  emitBarcode,
  findByRole,
  pauseDatabase,
  pressButton,
  renderApp,
  typeText,
} from '../support/app';

describe('the edit form of a cylinder that two offline phones overdrew', () => {
  let phone: TestPhone;
  let otherPhone: TestPhone;
  let cylinderId: string;

  beforeEach(async () => {
    phone = await testPhone();
    otherPhone = await testPhone('2027-04-15T10:05');
    cylinderId = await phone.tag();
    await setPin(phone.journal, '1357');
    await carryRows(phone, otherPhone);
    const charge = { cylinderId, kind: 'charge', measure: { lb: 20_00 } } as const;
    await phone.order([charge]);
    await otherPhone.order([charge]);
    await carryRows(otherPhone, phone);
    phone.setTime('2027-04-15T11:00');

    await renderApp(phone);
    await pressButton(/Overdrawn/);
    await pressButton('Edit cylinder');
    await findByRole('button', 'Unlock');
    typeText('PIN', '1357');
    await pressButton('Unlock');
    await findByRole('button', 'Save changes');
  });

  async function saveChanges(expectedHeading: string) {
    await pressButton('Save changes');
    await findByRole('heading', expectedHeading);
  }

  test('saves with a blank Gross, and leaves the balance unchanged', async () => {
    expect(screen.getByLabelText('Gross')).toHaveDisplayValue('');
    expect(screen.getByText(/The book is overdrawn/)).toBeOnTheScreen();
    typeText('Tag', 'JUG-2');
    await saveChanges('JUG-2');
    expect((await phone.cylinder(cylinderId)).netLb).toBe(-15_00);
  });

  test('does not overwrite a field that synced while it was open', async () => {
    otherPhone.unlock();
    await editCylinder(otherPhone.journal, { id: cylinderId, dotExpiry: '2031-03-31' });
    await carryRows(otherPhone, phone);
    typeText('Tag', 'JUG-2');
    await saveChanges('JUG-2');
    expect((await phone.cylinder(cylinderId)).dotExpiry).toBe('2031-03-31');
  });

  test('ignores Back while its save is pending', async () => {
    typeText('Tag', 'JUG-2');
    const resumeDatabase = pauseDatabase(phone);
    await pressButton('Save changes');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeBusy();

    await resumeDatabase();
    expect(await findByRole('heading', 'JUG-2')).toBeOnTheScreen();
  });

  test('clears the weight alert when Gross is entered', async () => {
    typeText('Gross', '12');
    await saveChanges('JUG-1');
    expect(await phone.cylinder(cylinderId)).toMatchObject({ netLb: 2_00, weightAlert: null });
  });
});

test('continuous scanning adds one line per new tag, ignoring repeated camera events', async () => {
  const phone = await testPhone();
  await phone.tag({ tag: '036000291452' });
  await renderApp(phone);
  for (const name of ['Cylinders', 'Add', /Receive stock/, 'Scan several']) await pressButton(name);
  await findByRole('button', 'Done');

  for (const code of ['A-1', 'A-1', 'A-2', 'A-1', 'A-2', '0036000291452']) await emitBarcode(code);
  expect(await screen.findByText(/Tag already on cylinder 036000291452/)).toBeOnTheScreen();
  await pressButton('Done');
  expect(await findByRole('button', /A-2/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tag')).toHaveDisplayValue('A-1');
  expect(screen.getByText('2 cylinders')).toBeOnTheScreen();
});
