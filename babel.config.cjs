module.exports = {
  presets: ['babel-preset-expo'],
  // English stays in the bundle, so that a sentence which no catalog has yet still shows.
  plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
};
