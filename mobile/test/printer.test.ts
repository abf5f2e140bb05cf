import { printReceipt } from '@point-sale/till/printing/print';
import { PermissionsAndroid, Platform } from 'react-native';
import { bluetooth } from '@/platform/bluetooth';
import { readPaper } from '../../tools/harness/escpos';

const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const never = () => new Promise(() => {});
let device;

/** A radio with one device, which each test gives its faults. */
function mockRadio() {
  const characteristic = (service, id) => {
    async function write(base64) {
      const bytes = [...Buffer.from(base64, 'base64')];
      if (service === '1800') device.renamed = true;
      if (bytes.length > device.mtu - 3 || device.writing) throw new Error('Write failed');
      if (device.bytes.length >= device.vanishesAfter) return device.vanish();
      device.writing = true;
      await new Promise((resolve) => setTimeout(resolve, device.writeTime));
      device.writing = false;
      device.bytes.push(...bytes);
    }
    return {
      serviceUUID: uuid(service),
      uuid: uuid(id),
      isWritableWithResponse: device.confirms,
      isWritableWithoutResponse: !device.confirms,
      [device.confirms ? 'writeWithResponse' : 'writeWithoutResponse']: write,
    };
  };
  return {
    onStateChange(listener) {
      listener('Unknown');
      listener(device.state);
      return { remove() {} };
    },
    async startDeviceScan(_services, _options, listener) {
      device.scanning = true;
      listener(null, { id: 'nameless', name: null, localName: null });
      listener(null, { id: 'printer', name: 'Counter printer', localName: null });
    },
    stopDeviceScan: async () => void (device.scanning = false),
    async connectToDevice() {
      if (!device.on) return never();
      if (device.connected) throw new Error('Already connected');
      device.connected = true;
      const services = async () =>
        device.services.map((pair) => ({ characteristics: async () => [characteristic(...pair)] }));
      return { discoverAllServicesAndCharacteristics: async () => ({ mtu: device.mtu, services }) };
    },
    cancelDeviceConnection: async () => void (device.connected = false),
  };
}

jest.mock('react-native-ble-plx', () => ({
  State: new Proxy({}, { get: (_, name) => name }),
  BleManager: function BleManager() {
    return mockRadio();
  },
}));

const printer = { id: 'printer', name: 'Counter printer', paper: 58 };
const receipt = {
  number: '1',
  rows: [
    { kind: 'title', text: 'Corner Shop' },
    { kind: 'rule' },
    { kind: 'pair', label: 'Crème fraîche', value: '5.46', mark: 'A' },
    { kind: 'pair', label: 'Total USD', value: '5.46', style: 'total' },
  ],
};
const paper = [
  '          Corner Shop',
  '--------------------------------',
  'Crème fraîche            5.46  A',
  'Total USD                5.46',
];

/** The refusal's code or "printed", if either comes within `seconds`. */
async function print(seconds = 6) {
  let outcome = 'still waiting';
  printReceipt(bluetooth, printer, receipt).then(
    () => (outcome = 'printed'),
    (error) => (outcome = error.code ?? error),
  );
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  const services = [
    ['1800', '2a00'],
    ['18f0', '2af1'],
  ];
  device = {
    on: true,
    state: 'PoweredOn',
    permission: 'granted',
    mtu: 185,
    confirms: true,
    writeTime: 1,
    bytes: [],
    services,
  };
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async ([name]) => ({ [name]: device.permission }));
});
afterEach(() => jest.useRealTimers());

test.each([
  ['a usual printer', {}],
  ['one with the smallest MTU', { mtu: 23 }],
  ['a slow one', { mtu: 23, writeTime: 2000 }],
  ['one that confirms nothing', { mtu: 23, confirms: false }],
  [
    'one with a service of its own',
    {
      services: [
        ['1800', '2a00'],
        ['ae30', 'ae01'],
      ],
    },
  ],
])('%s prints the whole receipt and is let go', async (_, traits) => {
  Object.assign(device, traits);
  expect(await print(60)).toBe('printed');
  expect(readPaper(device.bytes)).toEqual({ lines: paper, cuts: 1, qrCodes: [], codePages: [0] });
  expect(device.connected).toBe(false);
  expect(device.renamed).toBeUndefined();
});

const denied = Platform.OS === 'android' ? { permission: 'never_ask_again' } : { state: 'Unauthorized' };

test.each([
  ['is off', { on: false }, 'printerSilent'],
  [
    'drops mid-job',
    { vanishesAfter: 50, vanish: () => Promise.reject(new Error('Disconnected')) },
    'printerDropped',
  ],
  ['goes silent mid-job', { vanishesAfter: 50, vanish: never }, 'printerDropped'],
  ['is no printer', { services: [['1800', '2a00']] }, 'notAPrinter'],
  ['has no Bluetooth to reach it', { state: 'PoweredOff' }, 'bluetoothOff'],
  ['is denied', denied, 'bluetoothDenied'],
])('a device that %s is refused within seconds, and the next job prints', async (_, fault, code) => {
  const healthy = { ...device, bytes: [] };
  Object.assign(device, fault);
  expect(await print()).toBe(code);
  expect(device.connected).toBeFalsy();
  expect(device.renamed).toBeUndefined();
  device = healthy;
  expect(await print()).toBe('printed');
});

test('two jobs at once print one after the other', async () => {
  expect(await Promise.all([print(), print()])).toEqual(['printed', 'printed']);
  expect(readPaper(device.bytes).lines.filter(Boolean)).toEqual([...paper, ...paper]);
});

test('a search offers devices with a name, and stops', async () => {
  const found = [];
  const search = bluetooth.search((each) => found.push(each), new AbortController().signal);
  await jest.advanceTimersByTimeAsync(10_000);
  await search;
  expect(found).toEqual([{ id: 'printer', name: 'Counter printer' }]);
  expect(device.scanning).toBe(false);
});
