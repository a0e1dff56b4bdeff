import { rawPath } from '../../model/path';
import { toolAt, TOOLS, type ToolName } from '../../model/tool';
import type { Ports } from '../ports';
import type { Place } from '../ports/device';

function placeOf(name: ToolName): Place {
  return { kind: 'tool', name, path: rawPath(name), grant: () => Promise.resolve(name) };
}

/** Makes each tool a place that is suggested, resolves and lies on a volume, as a folder does. */
export function withToolLocations(ports: Ports): Ports {
  const { tools, files, device } = ports;
  if (!tools) return ports;
  const ownFolder = device.home ?? device.dataFolder;
  return {
    ...ports,
    files: {
      ...files,
      resolve: (uri) => (toolAt(uri) ? Promise.resolve(rawPath(uri)) : files.resolve(uri)),
      async volume(path) {
        const name = toolAt(path);
        if (!name) return files.volume(path);
        return files.volume((await tools[name]?.find()) ?? ownFolder).catch(() => files.volume(ownFolder));
      },
    },
    device: {
      ...device,
      async places() {
        const found = await Promise.all(TOOLS.map(async (name) => tools[name]?.find()));
        return [...(await device.places()), ...TOOLS.filter((_, index) => found[index]).map(placeOf)];
      },
    },
  };
}
