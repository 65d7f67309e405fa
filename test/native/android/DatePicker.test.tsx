import { renderAsync } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { inTimeZone, ZONES } from '../../support/timeZone';

const dialog = { open: jest.fn(), dismiss: jest.fn() };
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${name}Picker`] = dialog;
const { DatePicker } = jest.requireActual('../../../src/native/DatePicker');

const [onPick, onCancel] = [jest.fn(), jest.fn()];
const picker = () => (
  <DatePicker
    day="2027-03-01"
    latestDay="2027-03-31"
    onPick={(day: string) => onPick(day)}
    onCancel={() => onCancel()}
  />
);
const local = (time: string) => new Date(time).getTime();

beforeEach(() => jest.clearAllMocks());

describe.each(ZONES)('in %s', zone => {
inTimeZone(zone);

test('the dialog opens once on the local day, and closes with its field', async () => {
  dialog.open.mockReturnValue(new Promise(() => {}));
  const { rerenderAsync, unmountAsync } = await renderAsync(picker());
  await rerenderAsync(picker());

  expect(dialog.open.mock.calls).toMatchObject([
    [{ value: local('2027-03-01T00:00'), maximumDate: local('2027-03-31T00:00') }],
  ]);
  expect(dialog.dismiss).not.toHaveBeenCalled();
  await unmountAsync();
  expect(dialog.dismiss).toHaveBeenCalled();
});

test.each(['00:00', '23:59'])('a pick at %s is that local day', async time => {
  dialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: local(`2027-03-14T${time}`) });
  await renderAsync(picker());
  expect(onPick.mock.calls).toEqual([['2027-03-14']]);
  expect(onCancel).not.toHaveBeenCalled();
});

});

test.each([
  ['is dismissed', async () => ({ action: 'dismissedAction' })],
  ['cannot open', () => Promise.reject(new Error('No activity'))],
])('a dialog that %s is a cancel', async (_how, open) => {
  dialog.open.mockImplementation(open);
  await renderAsync(picker());
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});
