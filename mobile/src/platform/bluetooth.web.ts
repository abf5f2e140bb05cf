import { Refusal } from '@point-sale/core/refusal';
import { bluetoothMissing, printerServices, type Channel } from '@point-sale/till/printing/bluetooth';
import type * as native from './bluetooth';

// The part of Web Bluetooth that is used here. TypeScript does not ship its types.
interface WebCharacteristic {
  uuid: string;
  service: { uuid: string };
  properties: { write: boolean; writeWithoutResponse: boolean };
  writeValue: (bytes: Uint8Array) => Promise<void>;
}
interface WebServer {
  connect: () => Promise<WebServer>;
  disconnect: () => void;
  getPrimaryServices: () => Promise<{ getCharacteristics: () => Promise<WebCharacteristic[]> }[]>;
}
interface WebBluetooth {
  requestDevice: (options: object) => Promise<{ id: string; name?: string; gatt: WebServer }>;
}

/** A browser does not tell the negotiated size. */
const SMALLEST_MTU = 23;
/** A page reaches only devices chosen since it loaded, so the first print after a reload asks again. */
const chosen = new Map<string, WebServer>();

async function chooseDevice() {
  const radio = (navigator as { bluetooth?: WebBluetooth }).bluetooth;
  if (!radio) throw bluetoothMissing();
  return radio
    .requestDevice({ acceptAllDevices: true, optionalServices: Object.keys(printerServices) })
    .catch(() => {
      throw new Refusal(
        'noneChosen',
        'No printer was chosen. Check that it is on and that Bluetooth is allowed.',
      );
    });
}

const channelOf = (target: WebCharacteristic): Channel => ({
  service: target.service.uuid,
  characteristic: target.uuid,
  confirms: target.properties.write,
  write: (bytes) => target.writeValue(bytes),
});

export const bluetooth: typeof native.bluetooth = {
  async search(onFound) {
    const { id, name = id, gatt } = await chooseDevice();
    chosen.set(id, gatt);
    onFound({ id, name });
  },
  async getAccess(id) {
    if (!chosen.has(id)) chosen.set(id, (await chooseDevice()).gatt);
  },
  async connect(id) {
    const server = await chosen.get(id)?.connect();
    const services = (await server?.getPrimaryServices()) ?? [];
    const characteristics = (
      await Promise.all(services.map((service) => service.getCharacteristics()))
    ).flat();
    const writable = characteristics.filter(
      ({ properties }) => properties.write || properties.writeWithoutResponse,
    );
    return { mtu: SMALLEST_MTU, channels: writable.map(channelOf) };
  },
  disconnect: async (id) => chosen.get(id)?.disconnect(),
};
