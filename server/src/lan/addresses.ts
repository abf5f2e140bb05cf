import { BlockList, isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const LOOPBACK_RANGES = ['127.0.0.0/8', '::1/128'];
/** No public site has an address in these. */
export const PRIVATE_RANGES = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
  ...LOOPBACK_RANGES,
];

const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

function within(ranges: string[]) {
  const list = new BlockList();
  for (const [network = '', prefix] of ranges.map((range) => range.split('/'))) {
    list.addSubnet(network, Number(prefix), familyOf(network));
  }
  return (address: string) => list.check(address, familyOf(address));
}

export const isLoopback = within(LOOPBACK_RANGES);
export const isPrivate = within(PRIVATE_RANGES);

/** Adapters of containers, virtual machines and VPNs, which no tablet is on. */
const VIRTUAL_ADAPTER = /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tailscale|wg)/i;

/** The addresses at which a socket bound to `bound` answers now, with the likeliest for a tablet first. */
export function listeningAddresses(bound: string, adapters = networkInterfaces()): string[] {
  if (bound !== '0.0.0.0' && bound !== '::') return [bound];
  const ranked = Object.entries(adapters).flatMap(([adapter, addresses = []]) =>
    addresses
      .filter(({ family, scopeid }) => family === 'IPv4' || (bound === '::' && !scopeid))
      .map(({ address }) => {
        const drawbacks = [
          isLoopback(address),
          VIRTUAL_ADAPTER.test(adapter),
          !isPrivate(address),
          isIPv6(address),
        ];
        return { address, rank: drawbacks.map(Number).join('') };
      }),
  );
  return ranked.sort((a, b) => a.rank.localeCompare(b.rank)).map(({ address }) => address);
}

export const beyondLoopback = (addresses: string[]) => addresses.filter((address) => !isLoopback(address));

/** The origin of `url`, at another address. */
export const originAt = (url: string, address: string) =>
  Object.assign(new URL(url), { hostname: isIPv6(address) ? `[${address}]` : address }).origin;
