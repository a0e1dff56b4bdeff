import type { About } from '../model/finding';
import type { ObjectKind } from '../model/tool';

const DOCKER = { ecosystem: 'docker', name: 'Docker' } as const;
const XCODE = { ecosystem: 'xcode', name: 'Xcode' } as const;

/** What a person is told about each kind of object that a tool lists. */
export const TOOL_PROFILES: Record<ObjectKind, Omit<About, 'profileId' | 'label'>> = {
  containers: { ...DOCKER, kind: 'containers', consequence: 'container_files_lost' },
  volumes: { ...DOCKER, kind: 'volumes', consequence: 'volume_data_lost' },
  images: { ...DOCKER, kind: 'container_images', consequence: 'own_items_lost' },
  'shared-layers': { ...DOCKER, kind: 'shared_layers', consequence: 'go_with_images', isReportOnly: true },
  'build-cache': { ...DOCKER, kind: 'build_cache', consequence: 'slower_build' },
  devices: { ...XCODE, kind: 'simulators', consequence: 'device_data_lost' },
  runtimes: { ...XCODE, kind: 'runtimes', consequence: 'devices_need_image' },
};
