const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Metro's set-up for one entry's folder. All entries share the root's sources and `node_modules`. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];
  config.resolver.sourceExts.push('po');
  config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
  return config;
};
