import { readConfig } from './config';
import { startServer } from './start';

const server = await startServer(readConfig(process.env));
console.log(`Point Sale is running. Open ${server.url}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
