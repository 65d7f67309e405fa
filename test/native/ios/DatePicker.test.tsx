import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { DatePicker } from '../../../src/native/DatePicker';
import { inTimeZone, ZONES } from '../../support/timeZone';
import { UiProviders } from '../support/providers';

jest.useFakeTimers();

const [onPick, onCancel] = [jest.fn(), jest.fn()];
const local = (time: string) => new Date(time).getTime();
const calendar = () => screen.UNSAFE_getByProps({ displayIOS: 'inline' });
const turnTo = (time: string) =>
  fireEvent(calendar(), 'change', { nativeEvent: { timestamp: local(time) } });
const pressButton = (name: string) => fireEventAsync.press(screen.getByRole('button', { name }));

beforeEach(() => {
  jest.clearAllMocks();
  render(
    
      <DatePicker day="2027-03-01" latestDay="2027-03-31" onPick={onPick} onCancel={onCancel} />
    , { wrapper: UiProviders },
  );
});

describe.each(ZONES)('in %s', zone => {
inTimeZone(zone);

test('the calendar opens on the local day, which can be chosen as it is', async () => {
  expect(calendar().props).toMatchObject({
    date: local('2027-03-01T00:00'),
    maximumDate: local('2027-03-31T00:00'),
  });
  await pressButton('Choose');
  expect(onPick.mock.calls).toEqual([['2027-03-01']]);
});

test.each(['00:00', '23:59'])('turning the year on the way to a day at %s picks once', async time => {
  turnTo('2026-03-01T00:00');
  turnTo(`2026-03-14T${time}`);
  await pressButton('Choose');
  expect(onPick.mock.calls).toEqual([['2026-03-14']]);
});

});

test('Cancel picks nothing', async () => {
  turnTo('2027-03-14T00:00');
  await pressButton('Cancel');
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});
