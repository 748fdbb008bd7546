module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the export-namespace transform. The worklets plugin must stay last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
