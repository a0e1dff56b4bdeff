import { join } from 'node:path';
import type { BuildOptions, Plugin } from 'esbuild';
import { bundleForNode } from '../../../apps/desktop/node-bundle.cjs';

const bareRuntime: Plugin = {
  name: 'bare-runtime',
  setup: (bundler) =>
    bundler.onResolve(
      { filter: /^(react-native|expo|expo\/devtools|expo-asset|expo-modules-core)$/ },
      () => ({
        path: join(import.meta.dirname, 'runtime.ts'),
      }),
    ),
};

/** Bundles a script of this folder, to run in plain Node as the system that `PHONE_SYSTEM` names. */
export function bundleBare(name: string): Promise<string> {
  const define = { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' };
  // Minified because Hermes keeps no source text in memory.
  const options: BuildOptions = { minify: true, loader: { '.js': 'jsx' }, plugins: [bareRuntime] };
  return bundleForNode(`test/phone/bare/${name}.ts`, `dist/phone/${name}.cjs`, define, options);
}
