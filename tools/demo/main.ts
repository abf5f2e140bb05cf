import { readConfig } from '@point-sale/server/config';
import { startScratchServer } from '../harness/shop';
import { demoPins, seedDemoShop } from './shop';

const { port, host, webDir } = readConfig(process.env);
const server = await startScratchServer({ port, host, webDir });
// Without the exit, a shop that is half made would go on trading.
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void server.close().then(() => process.exit()));

console.log('Making the demo shop…');
const { account } = await seedDemoShop(server.url);
const pins = Object.entries(demoPins).map(([name, pin]) => `${name} ${pin}`);
console.log(`
Open      ${server.url}
E-mail    ${account.email}
Password  ${account.password}
PINs      ${pins.join(', ')}

The demo's data is deleted when it stops.`);
