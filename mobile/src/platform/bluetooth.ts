import {
  bluetoothDenied,
  bluetoothMissing,
  bluetoothOff,
  type Bluetooth,
  type Channel,
} from '@point-sale/till/printing/bluetooth';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State, type Characteristic } from 'react-native-ble-plx';

const SEARCH_TIME = 10_000;
const WANTED_MTU = 185;
const ANDROID_12 = 31;

let manager: BleManager | undefined;
/** Made on first use, because making it is what asks for permission on iOS. */
const radio = () => (manager ??= new BleManager());

async function askPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed =
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (Object.values(answers).some((answer) => answer !== 'granted')) throw bluetoothDenied();
}

/** The state is unknown until iOS has its answer from the user. */
async function requireRadio(): Promise<void> {
  let subscription: { remove: () => void } | undefined;
  const state = await new Promise<State>((resolve) => {
    subscription = radio().onStateChange((next) => next !== State.Unknown && resolve(next), true);
  });
  subscription?.remove();
  if (state === State.Unauthorized) throw bluetoothDenied();
  if (state === State.Unsupported) throw bluetoothMissing();
  if (state !== State.PoweredOn) throw bluetoothOff();
}

const getAccess = () => askPermission().then(requireRadio);

const channelOf = (target: Characteristic): Channel => ({
  service: target.serviceUUID.toLowerCase(),
  characteristic: target.uuid.toLowerCase(),
  confirms: target.isWritableWithResponse,
  write(bytes) {
    const base64 = btoa(String.fromCharCode(...bytes));
    return target.isWritableWithResponse
      ? target.writeWithResponse(base64)
      : target.writeWithoutResponse(base64);
  },
});

export const bluetooth: Bluetooth = {
  getAccess,
  async search(onFound, signal) {
    await getAccess();
    if (signal.aborted) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(resolve, SEARCH_TIME);
      signal.addEventListener('abort', () => resolve());
      // Many printers do not advertise their service, so every device with a name is offered.
      radio()
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) reject(error);
          else if (device && name) onFound({ id: device.id, name });
        })
        .catch(reject);
    }).finally(() => {
      clearTimeout(timer);
      return radio().stopDeviceScan();
    });
  },
  async connect(id) {
    const connected = await radio().connectToDevice(id, { requestMTU: WANTED_MTU });
    const device = await connected.discoverAllServicesAndCharacteristics();
    const services = await device.services();
    const characteristics = (await Promise.all(services.map((service) => service.characteristics()))).flat();
    const writable = characteristics.filter(
      (each) => each.isWritableWithResponse || each.isWritableWithoutResponse,
    );
    return { mtu: device.mtu, channels: writable.map(channelOf) };
  },
  disconnect: (id) => radio().cancelDeviceConnection(id),
};
