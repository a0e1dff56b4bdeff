const HERMES_GAPS = require('./hermes-gaps.json');

/** An ESLint rule for code that runs on phones. Its types and its tests on Node accept all of these. */
exports.noHermesGaps = {
  create: ({ sourceCode, report }) => ({
    Program() {
      for (const [gap, use] of Object.entries(HERMES_GAPS)) {
        for (const { index } of sourceCode.text.matchAll(RegExp(use, 'g'))) {
          report({ loc: sourceCode.getLocFromIndex(index), message: `Hermes lacks ${gap}.` });
        }
      }
    },
  }),
};
