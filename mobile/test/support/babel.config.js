// The app's own settings, but a module runs only when it is first used, as Metro has it on a tablet.
// A test file then transforms and loads the screens that it opens, and little of the rest.
const lazyImports = (name) => !['expo', 'expo-asset'].includes(name);

module.exports = {
  extends: '../../babel.config.js',
  plugins: ['react-native-paper/babel'],
  overrides: [
    {
      include: ['../../app', '../../src', /node_modules/],
      presets: [['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports }]],
    },
  ],
};
