// Plain JavaScript, since the scan command runs it before anything has been built.
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '../..');
const ALWAYS_INPUTS = ['package-lock.json', 'tsconfig.json', 'apps/desktop/node-bundle.cjs'];

const FORMATS = {
  // Node starts CommonJS sooner, which counts where every thread loads it.
  '.cjs': {
    format: 'cjs',
    define: { 'import.meta.filename': '__filename' },
    banner: { js: "'use strict';" },
  },
  // The banner is for the packages that are CommonJS.
  '.js': {
    format: 'esm',
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  },
};

const changedAt = (file) => fs.statSync(path.resolve(ROOT, file), { throwIfNoEntry: false })?.mtimeMs;

/** Bundles an entry, unless none of its sources has changed since the last time. Gives the bundle's path. */
async function bundleForNode(entry, output, define = {}, options = {}) {
  const outfile = path.resolve(ROOT, output);
  const recordFile = `${outfile}.inputs.json`;
  const recordOf = (inputs) => JSON.stringify({ entry, define, inputs, times: inputs.map(changedAt) });
  const record = fs.existsSync(recordFile) && fs.readFileSync(recordFile, 'utf8');
  if (record && fs.existsSync(outfile) && record === recordOf(JSON.parse(record).inputs)) return outfile;

  const startedAt = Date.now();
  const format = FORMATS[path.extname(outfile)];
  const { outputFiles, metafile } = await require('esbuild').build({
    ...format,
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    define: { ...format.define, ...define },
    // These load files from their own folders.
    external: ['better-sqlite3', 'koffi', '@node-rs/xxhash', 'open'],
    logLevel: 'silent',
    metafile: true,
    write: false,
    ...options,
  });
  const inputs = [
    ...ALWAYS_INPUTS,
    ...Object.keys(metafile.inputs).filter((file) => !file.includes('node_modules/')),
  ];
  const wasEditedMeanwhile = inputs.map(changedAt).some((time) => time >= startedAt && time <= Date.now());
  replaceFile(outfile, outputFiles[0].contents);
  replaceFile(recordFile, wasEditedMeanwhile ? '' : recordOf(inputs));
  return outfile;
}

/** Another process may be loading the file. */
function replaceFile(file, contents) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(`${file}.${process.pid}`, contents);
  fs.renameSync(`${file}.${process.pid}`, file);
}

/** Goes where `#workers` in package.json leads, so that sources and bundles alike find it. */
const bundleWorkers = () => bundleForNode('src/platform/desktop/workers/main.ts', 'dist/workers.cjs');

module.exports = { bundleForNode, bundleWorkers, replaceFile };
