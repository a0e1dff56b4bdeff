// `npm run scan`. A bundle starts several times faster than the sources, and is remade when they change.
// The script gives Node a small young generation, so that the buffers of the workers' answers are freed sooner.
const { bundleForNode, bundleWorkers } = require('../desktop/node-bundle.cjs');

Promise.all([bundleForNode('apps/scan/main.ts', 'dist/scan.cjs'), bundleWorkers()]).then(([scan]) =>
  require(scan),
);
