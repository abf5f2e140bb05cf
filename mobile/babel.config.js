module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Leaves out the components of Paper that the app does not use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
