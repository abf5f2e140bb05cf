import { resolve } from 'node:path';
import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';
import type { Config } from '../config';
import type { RunningServer } from '../start';

/** The colours are set, because a light terminal would show the code inverted. */
const qrCode = (text: string) =>
  renderUnicodeCompact(text, { border: 3 })
    .split('\n')
    .map((line) => `  ${process.stdout.isTTY ? styleText(['whiteBright', 'bgBlack'], line) : line}`);

function forTablets({ tls }: Config, { networkUrls, https, httpsProblem }: RunningServer): string[] {
  const [likeliest] = networkUrls;
  const addresses = networkUrls.map((url) => `Tablets can use ${url}`);
  if (httpsProblem) return [...addresses, `HTTPS under the server's own authority is off. ${httpsProblem}`];
  // Not `npm start -- --lan`: PowerShell can drop its `--`, and whoever typed that may be reading this.
  const letThemIn =
    'To let tablets in, start it on their network with --lan: npm run lan, or point-sale --lan';
  if (!https) return likeliest ? addresses : [letThemIn];

  const authority = [
    `Once a tablet trusts this server, its till is at ${https.tillUrl}`,
    'The certificate that it installs must have this SHA-256 fingerprint:',
    `  ${https.fingerprint}`,
  ];
  if (!likeliest) return [letThemIn, ...authority];
  // A certificate in TLS_CERT is for a name that only its owner knows, and needs no setting up.
  if (tls) return [...addresses, ...authority];
  const setupUrl = `${likeliest}/setup`;
  const invitation = `To add a tablet, scan this code with its camera, or open ${setupUrl} on it.`;
  return [...addresses, '', invitation, '', ...qrCode(setupUrl), '', ...authority];
}

/** What the terminal shows once the server is up. */
export const greeting = (config: Config, server: RunningServer) =>
  [
    `Point Sale is running. Open ${server.url}`,
    `Its data is in ${config.databaseUrl ? 'PostgreSQL' : resolve(config.dataDir)}`,
    ...forTablets(config, server),
  ].join('\n');
