import { execSync } from 'node:child_process';
import { whenChanged } from './stamp.js';

const inputs = [
  'package-lock.json',
  'scripts',
  'core/src',
  'till/src',
  ...['index.ts', 'app', 'src', 'assets', 'public', 'app.json', 'global.css'].map((path) => `mobile/${path}`),
  ...['babel', 'metro', 'tailwind'].map((tool) => `mobile/${tool}.config.js`),
];

await whenChanged(inputs, 'mobile/dist/.build-stamp', async () => {
  console.error('Building the web app. The first time takes a minute or two.');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execSync('npx expo export --platform web', { cwd: 'mobile', env, stdio: ['ignore', 'ignore', 2] });

  const { build } = await import('esbuild');
  await build({
    entryPoints: ['mobile/src/setup-page/main.ts', 'mobile/src/setup-page/style.css'],
    outdir: 'mobile/dist/setup',
    bundle: true,
    target: 'es2019',
    loader: { '.ttf': 'file' },
  });

  // The service worker keeps every file, so that the till starts with no network.
  // A new one waits until the app, between sales, tells it to take over.
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: 'mobile/dist',
    globPatterns: ['**/*'],
    globIgnores: ['setup/**'],
    swDest: 'mobile/dist/service-worker.js',
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|auth|sync|photos|setup)\b/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
  });
});
