/** Libraries that are published only as ES modules, or as React Native source. */
const UNCOMPILED =
  'react-native|@react-native|@react-navigation|expo|@expo|@shopify|@dr.pogodin|@formatjs|@noble|@scure|csv-stringify|lucide|d3-|internmap|standard-navigation';

function project(system) {
  const { watchPlugins, ...preset } = require(`jest-expo/${system}/jest-preset`);
  const babel = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: [...preset.setupFiles, '<rootDir>/test/phone/support/setup.ts'],
    transform: {
      ...preset.transform,
      '\\.mjs$': babel,
      '\\.po$': '<rootDir>/test/phone/support/po-transform.cjs',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`, ...preset.transformIgnorePatterns.slice(1)],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
