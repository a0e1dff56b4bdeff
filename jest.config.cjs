/** Libraries that are published as React Native source, and need Babel. */
const SOURCE = 'react-native|@react-native|expo|@expo';
/** Libraries that are only published as ES modules. esbuild converts them in a fraction of Babel's time. */
const MODULES =
  '@dr.pogodin|@formatjs|@noble|@react-navigation|@scure|@shopify|csv-stringify|d3-|internmap|lucide|mingo|plist|standard-navigation';
const SCRIPTS = '\\.[jt]sx?$';

function project(system) {
  const { watchPlugins, ...preset } = require(`jest-expo/${system}/jest-preset`);
  const [babel, options] = preset.transform[SCRIPTS];
  return {
    ...preset,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/phone/support/setup.ts'],
    transform: {
      [`/node_modules/(${MODULES}).*\\.m?js$`]: '<rootDir>/test/phone/support/module-transform.cjs',
      '\\.po$': '<rootDir>/test/phone/support/po-transform.cjs',
      ...preset.transform,
      [SCRIPTS]: [babel, { ...options, plugins: ['dynamic-import-node'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${SOURCE}|${MODULES})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
