// `npm run scan`. A bundle starts several times faster than the sources, and is remade when they change.
// The script sets no V8 option, since any makes each thread compile Node's own code anew.
// It spares Node the reading of extra certificates, which doubles its start and serves no scan.
const { Buffer } = require('node:buffer');
const fs = require('node:fs');
const { createRequire } = require('node:module');
const { Script } = require('node:vm');
const { bundleForNode, bundleWorkers, replaceFile } = require('../desktop/node-bundle.cjs');

/** Runs a bundle with the code that V8 compiled the last time. Node 20 has no such cache of its own. */
function runCompiled(bundle) {
  // V8 checks its own version and flags, but of the source only the length.
  const stamp = Buffer.from(`${fs.statSync(bundle).mtimeMs}\n`);
  const cache = `${bundle}.compiled`;
  const saved = fs.existsSync(cache) ? fs.readFileSync(cache) : undefined;
  const cachedData = saved?.subarray(0, stamp.length).equals(stamp)
    ? saved.subarray(stamp.length)
    : undefined;
  const source = `(function (require, __filename) {${fs.readFileSync(bundle, 'utf8')}\n})`;
  const script = new Script(source, { filename: bundle, cachedData });
  if (!cachedData || script.cachedDataRejected)
    process.on('exit', () => replaceFile(cache, Buffer.concat([stamp, script.createCachedData()])));
  script.runInThisContext()(createRequire(bundle), bundle);
}

Promise.all([bundleForNode('apps/scan/main.ts', 'dist/scan.cjs'), bundleWorkers()]).then(([scan]) =>
  runCompiled(scan),
);
