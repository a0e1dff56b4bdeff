// `npm run scan`. A bundle starts several times faster than the sources, and is remade when they change.
const { bundleForNode, bundleWorkers } = require('../desktop/node-bundle.cjs');

Promise.all([bundleForNode('apps/scan/main.ts', 'dist/scan.cjs'), bundleWorkers()]).then(([scan]) =>
  require(scan),
);
