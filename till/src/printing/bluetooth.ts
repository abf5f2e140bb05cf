import { Refusal } from '@point-sale/core/refusal';
import type { FoundPrinter } from './paired-printer';

/** A characteristic that can be written to. UUIDs are in their long form and lower case. */
export interface Channel {
  service: string;
  characteristic: string;
  /** The printer confirms each write, which paces the job. */
  confirms: boolean;
  write: (bytes: Uint8Array) => Promise<unknown>;
}

/** What printing needs of Bluetooth Low Energy. */
export interface Bluetooth {
  /** Resolves when the search ends or `signal` stops it. */
  search: (onFound: (printer: FoundPrinter) => void, signal: AbortSignal) => Promise<void>;
  /** Asks the user for whatever is needed to reach the device. They may take their time. */
  getAccess: (id: string) => Promise<void>;
  connect: (id: string) => Promise<{ mtu: number; channels: Channel[] }>;
  disconnect: (id: string) => Promise<unknown>;
}

export const bluetoothDenied = () =>
  new Refusal('bluetoothDenied', 'Point Sale may not use Bluetooth. Allow it in the device’s settings.');
export const bluetoothOff = () => new Refusal('bluetoothOff', 'Bluetooth is off. Turn it on and try again.');
export const bluetoothMissing = () =>
  new Refusal('bluetoothMissing', 'Bluetooth printing is not possible here. Use the system’s print dialog.');

const STANDARD_ENDING = '-0000-1000-8000-00805f9b34fb';
const long = (short: string) => `0000${short}${STANDARD_ENDING}`;

/** Where receipt printers usually listen: each service with its characteristic. */
export const printerServices: Record<string, string> = {
  [long('18f0')]: long('2af1'),
  [long('ff00')]: long('ff02'),
  [long('ffe0')]: long('ffe1'),
  '49535343-fe7d-4ae5-8fa9-9fafd205e455': '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'e7810a71-73ae-499d-8c15-faa9aef0c3f2': 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
};

/** Services 18xx are the Bluetooth standard's own. Writing to 1800 would rename the printer. */
const isStandard = ({ service }: Channel) =>
  service.startsWith('000018') && service.endsWith(STANDARD_ENDING);

export const chooseChannel = (channels: readonly Channel[]) =>
  channels.find(({ service, characteristic }) => printerServices[service] === characteristic) ??
  channels.find((channel) => !isStandard(channel));
