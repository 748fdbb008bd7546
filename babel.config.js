const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the export-namespace transform. The worklets plugin must stay last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: {
    production: {
      // Without the version of @babel/runtime, Babel copies its newer helpers into every module.
      presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
    },
  },
};
