export function bundleForNode(
  entry: string,
  output: string,
  define?: Record<string, string>,
): Promise<string>;
export function bundleWorkers(): Promise<string>;
