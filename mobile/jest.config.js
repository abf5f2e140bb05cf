/** Packages that come as ES modules, and need nothing else of Babel. */
const ES_MODULES = '@point-of-sale|color|uuid|yoga-layout';
/** Packages that come as TypeScript, Flow or JSX, without their large parts that are compiled already. */
const NEED_BABEL = [
  '@?react-native(?!-css-interop|/Libraries/Renderer/implementations)',
  'react-native-css-interop/dist/doctor',
  '@?expo(?!-router/build)',
  '@shopify',
  'standard-navigation',
].join('|');

const project = (platform) => {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, { caller }] = transform['\\.[jt]sx?$'];
  const configFile = require.resolve('./test/support/babel.config');
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/empty.js', '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      [`^(?!.*node_modules).*/(core|till)/src/|/node_modules/(${ES_MODULES})`]:
        '<rootDir>/test/support/esbuild-transformer.js',
      '\\.(mjs|[jt]sx?)$': [babel, { caller: { ...caller, engine: 'hermes' }, configFile }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES}|${NEED_BABEL})`],
  };
};

module.exports = {
  projects: ['android', 'ios'].map(project),
  testTimeout: 180_000,
  maxWorkers: 2,
  // Each file that starts the app leaves some of it in its worker's memory.
  workerIdleMemoryLimit: '1GB',
};
