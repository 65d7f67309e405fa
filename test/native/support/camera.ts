import { EventEmitter } from 'node:events';

type Sight = (codes: (string | undefined)[]) => void;

/** The native half of VisionCamera and its barcode scanner, as their Kotlin and Swift behave. */
export const camera = {
  device: undefined as { hasTorch: boolean } | undefined,
  permission: 'not-determined',
  /** Resolves with the permission that the person's answer leaves. */
  ask: jest.fn<Promise<string>, []>(),
  configure: jest.fn(),
  formats: [] as string[],
  isRunning: false,
  torch: 'off',
  see: (() => {}) as Sight,
  fail() {
    setRunning(false);
    events.emit('error', new Error('Camera is in use'));
  },
  reset() {
    Object.assign(camera, { device: { hasTorch: true }, permission: 'authorized' });
    camera.ask.mockReset();
    camera.configure.mockReset().mockResolvedValue([controller]);
  },
};

const events = new EventEmitter();

const listenTo = (event: string) => (listener: () => void) => {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
};

function setRunning(isRunning: boolean) {
  if (camera.isRunning === isRunning) return;
  Object.assign(camera, { isRunning, torch: 'off' });
  events.emit(isRunning ? 'started' : 'stopped');
}

export const controller = {
  addSubjectAreaChangedListener: listenTo('subject'),
  setTorchMode: jest.fn(async (mode: string) => {
    if (!camera.isRunning) throw new Error('Camera is not active.');
    camera.torch = mode;
  }),
};

const session = {
  configure: camera.configure,
  start: async () => setRunning(true),
  stop: async () => setRunning(false),
  addOnStartedListener: listenTo('started'),
  addOnStoppedListener: listenTo('stopped'),
  addOnErrorListener: listenTo('error'),
};

const factories = {
  get cameraPermissionStatus() {
    return camera.permission;
  },
  requestCameraPermission: async () => (camera.permission = await camera.ask()) === 'authorized',
  createDeviceFactory: async () => ({
    cameraDevices: [],
    getDefaultCamera: () => camera.device,
    addOnCameraDevicesChangedListener: listenTo('devices'),
  }),
  createCameraSession: async () => session,
  createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
  createPreviewOutput: () => ({}),
  createObjectOutput(options: { enabledObjectTypes: string[] }) {
    camera.formats = options.enabledObjectTypes;
    return {
      setOnObjectsScannedCallback(onScanned: (objects: object[]) => void) {
        camera.see = codes => onScanned(codes.map(value => ({ value })));
      },
    };
  },
  createBarcodeScannerOutput(options: {
    barcodeFormats: string[];
    onBarcodeScanned(barcodes: object[]): void;
  }) {
    camera.formats = options.barcodeFormats;
    camera.see = codes => options.onBarcodeScanned(codes.map(rawValue => ({ rawValue })));
    return {};
  },
};

export const nitroModules = {
  NitroModules: { createHybridObject: () => factories },
  getHostComponent: (name: string) => name,
  callback: (f: unknown) => ({ f }),
};
