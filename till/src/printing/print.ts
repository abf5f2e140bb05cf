import { Refusal } from '@point-sale/core/refusal';
import type { Receipt } from '../receipts/receipt';
import { sleep } from '../sleep';
import { chooseChannel, type Bluetooth, type Channel } from './bluetooth';
import { encodeReceipt } from './escpos';
import type { PairedPrinter } from './paired-printer';

/** For connecting, and for each write. */
const PATIENCE = 5000;
const PACKET_HEADER = 3;
const LARGEST_CHUNK = 100;
/** Without confirmations, nothing else stops a printer's small buffer from overflowing. */
const CHUNK_PAUSE = 20;
const DRAIN_TIME = 500;

/** Whatever goes wrong, or takes too long, becomes `failure`, unless it already says why. */
function attempt<T>(work: Promise<T>, failure: Refusal): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(failure), PATIENCE);
    void work
      .then(resolve, (error: unknown) => reject(error instanceof Refusal ? error : failure))
      .finally(() => clearTimeout(timer));
  });
}

async function send(channel: Channel, bytes: Uint8Array, chunkSize: number): Promise<void> {
  const dropped = new Refusal('printerDropped', 'The printer stopped answering. Check it and print again.');
  for (let start = 0; start < bytes.length; start += chunkSize) {
    await attempt(channel.write(bytes.slice(start, start + chunkSize)), dropped);
    if (!channel.confirms) await sleep(CHUNK_PAUSE);
  }
  if (!channel.confirms) await sleep(DRAIN_TIME);
}

async function print(bluetooth: Bluetooth, { id, name, paper }: PairedPrinter, receipt: Receipt) {
  const bytes = encodeReceipt(receipt, paper);
  await bluetooth.getAccess(id);
  try {
    const silent = new Refusal('printerSilent', '{{name}} did not answer. Check that it is on and nearby.', {
      name,
    });
    const { mtu, channels } = await attempt(bluetooth.connect(id), silent);
    const channel = chooseChannel(channels);
    if (!channel) throw new Refusal('notAPrinter', '{{name}} is not a receipt printer.', { name });
    await send(channel, bytes, Math.min(mtu - PACKET_HEADER, LARGEST_CHUNK));
  } finally {
    // A printer takes one tablet at a time, so it is let go after each job. One that has gone needs no goodbye.
    await Promise.race([bluetooth.disconnect(id).catch(() => {}), sleep(DRAIN_TIME)]);
  }
}

let lastJob: Promise<unknown> = Promise.resolve();

/** Prints after any job that is under way, or rejects within seconds with a refusal that says why not. */
export function printReceipt(
  bluetooth: Bluetooth,
  printer: PairedPrinter | null,
  receipt: Receipt,
): Promise<void> {
  if (!printer) {
    return Promise.reject(
      new Refusal('noPrinter', 'No receipt printer is paired. A manager can pair one in Settings.'),
    );
  }
  const job = lastJob.then(() => print(bluetooth, printer, receipt));
  lastJob = job.catch(() => {});
  return job;
}
