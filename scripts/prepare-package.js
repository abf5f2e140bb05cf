import { execSync } from 'node:child_process';

// npm also runs `prepare` after installing a checkout's own dependencies, when no package is being made.
const { npm_command: command = '', INIT_CWD: startedIn = '' } = process.env;
if (!['pack', 'publish'].includes(command) && startedIn.startsWith(process.cwd())) process.exit(0);

// The outer install's settings, such as --global, are not meant for this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_config_(global|location|prefix|dry_run)$/.test(name)),
);
execSync('npm run -s build', { env, stdio: ['ignore', 2, 2] });

// Only now is esbuild sure to be installed.
const { bundleServer } = await import('./bundle-server.js');
await bundleServer('server/dist/point-sale.js');
