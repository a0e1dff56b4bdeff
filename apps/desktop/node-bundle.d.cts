import type { BuildOptions } from 'esbuild';

export function bundleForNode(
  entry: string,
  output: string,
  define?: Record<string, string>,
  options?: BuildOptions,
): Promise<string>;
export function bundleWorkers(): Promise<string>;
