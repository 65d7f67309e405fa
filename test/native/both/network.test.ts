import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo = {
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  configure() {},
  addListener() {},
  removeListeners() {},
};
const { network } = jest.requireActual('../../../src/native/network');

const change = (type: string, isConnected: boolean | null) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected });

test('the present state and each change are reported once, and nobody is called to find out', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No requests'));
  const heard: boolean[] = [];
  const stop = network.watch((online: boolean) => heard.push(online));
  await waitFor(() => expect(heard).toEqual([true]));

  change('cellular', true);
  change('none', false);
  change('unknown', null);
  stop();
  change('none', false);

  expect(heard).toEqual([true, false, true]);
  expect(fetch).not.toHaveBeenCalled();
});
