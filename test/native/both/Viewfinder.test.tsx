import { act, renderAsync } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { Viewfinder } from '../../../src/native/camera/Viewfinder';
import type { CameraState, ViewfinderProps } from '../../../src/platform';
import { camera, controller } from '../support/camera';

jest.mock('react-native-nitro-modules', () => jest.requireActual('../support/camera').nitroModules);

const READY = { status: 'ready', hasTorch: true };
const DENIED = { status: 'denied' };
const UNAVAILABLE = { status: 'unavailable' };

async function open(start: Partial<ViewfinderProps> = {}) {
  const states: CameraState[] = [];
  const codes: string[] = [];
  const view = (props: Partial<ViewfinderProps>) => (
    <Viewfinder
      active
      torch={false}
      onState={state => states.push(state)}
      onCode={code => codes.push(code)}
      {...props}
    />
  );
  const { rerenderAsync } = await renderAsync(view(start));
  return { states, codes, set: (props: Partial<ViewfinderProps>) => rerenderAsync(view(props)) };
}

beforeEach(() => {
  jest.clearAllMocks();
  camera.reset();
});

test('it reads Code 128, QR, EAN and UPC-A, and passes over a code with no text', async () => {
  const { states, codes } = await open();
  camera.see(['TB-7K2MQ', undefined, '', '012345678905']);

  expect(states).toEqual([READY]);
  expect(codes).toEqual(['TB-7K2MQ', '012345678905']);
  expect(camera.formats).toEqual(
    Platform.OS === 'ios'
      ? ['code-128', 'qr', 'ean-13', 'ean-8']
      : ['code-128', 'qr-code', 'ean-13', 'ean-8', 'upc-a'],
  );
  expect(camera.ask).not.toHaveBeenCalled();
});

test('it says nothing until the person has answered the question about the camera', async () => {
  let answer: (permission: string) => void;
  camera.permission = 'not-determined';
  camera.ask.mockReturnValue(new Promise(resolve => (answer = resolve)));
  const { states } = await open();
  expect([states, camera.isRunning]).toEqual([[], false]);

  await act(async () => answer('authorized'));
  expect([states, camera.isRunning]).toEqual([[READY], true]);
});

// Android leaves the permission undetermined after a first refusal.
test.each(['denied', 'restricted', 'not-determined'])(
  'a refusal that leaves it %s is asked once, and lifted in the phone’s settings',
  async permission => {
    camera.permission = 'not-determined';
    camera.ask.mockResolvedValue(permission);
    const { states, set } = await open();
    await set({ active: false });
    await set({ active: true });
    expect(states).toEqual([DENIED]);

    camera.permission = 'authorized';
    await act(async () => {
      for (const [, onChange] of jest.mocked(AppState.addEventListener).mock.calls)
        onChange('active');
    });
    expect(states).toEqual([DENIED, READY]);
    expect(camera.ask).toHaveBeenCalledTimes(1);
  },
);

test('a phone without a camera is not asked for permission', async () => {
  Object.assign(camera, { device: undefined, permission: 'not-determined' });
  expect((await open()).states).toEqual([UNAVAILABLE]);
  expect(camera.ask).not.toHaveBeenCalled();
});

test('a question that could not be asked leaves the camera unavailable', async () => {
  camera.permission = 'not-determined';
  camera.ask.mockRejectedValue(new Error('No Activity!'));
  expect((await open()).states).toEqual([UNAVAILABLE]);
});

test('a camera that fails is unavailable until it starts again', async () => {
  const { states, set } = await open();
  await act(async () => camera.fail());
  await set({ active: false });
  expect(states).toEqual([READY, UNAVAILABLE]);

  await set({ active: true });
  expect(states).toEqual([READY, UNAVAILABLE, READY]);
});

test('the camera and its torch run only while active, on one session', async () => {
  const { states, set } = await open({ torch: true });
  expect(camera).toMatchObject({ isRunning: true, torch: 'on' });
  await set({ active: false, torch: true });
  expect(camera).toMatchObject({ isRunning: false, torch: 'off' });
  await set({ torch: true });
  expect(camera).toMatchObject({ isRunning: true, torch: 'on' });
  await set({ torch: false });
  expect(camera).toMatchObject({ isRunning: true, torch: 'off' });

  expect(camera.configure).toHaveBeenCalledTimes(1);
  expect(states).toEqual([READY]);
});

test('a torch that fails does not stop the scanning', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  controller.setTorchMode.mockRejectedValueOnce(new Error('Too hot'));
  expect((await open({ torch: true })).states).toEqual([READY]);
});

test('a camera without a torch is never told to light one', async () => {
  camera.device = { hasTorch: false };
  expect((await open({ torch: true })).states).toEqual([{ ...READY, hasTorch: false }]);
  expect(controller.setTorchMode).not.toHaveBeenCalled();
});
