import { APP_ID, CACHE, CHROMIUM_CACHES, CONFIG } from '../places';
import type { Rule } from '../rule';

export const ANY_APP_RULES: Rule[] = [
  {
    id: 'electron-apps',
    name: '',
    kind: 'app_caches',
    consequence: 'apps_refill',
    paths: [`${CONFIG}/*/{,Partitions/*/}${CHROMIUM_CACHES}`],
    isGeneric: true,
    row: 'shared',
    beside: ['Local Storage', '{Code Cache,GPUCache}'],
    example: ['.config/Chat/Code Cache', '.config/Chat/Session Storage'],
  },
  {
    id: 'sandbox-caches',
    name: '',
    kind: 'app_caches',
    consequence: 'apps_refill',
    paths: ['~/{Library/Containers/*/Data/Library/Caches,.var/app/*/cache,snap/*/common/.cache}/*'],
    takes: 'both',
    isGeneric: true,
    row: 'shared',
    example: [
      'Library/Containers/org.example.viewer/Data/Library/Caches/tiles',
      'Library/Containers/org.example.viewer/Data/Library/Caches/CloudKit',
    ],
  },
  {
    id: 'user-caches',
    name: '',
    kind: 'app_caches',
    consequence: 'apps_refill',
    paths: [`${CACHE}/{${APP_ID},fontconfig,gstreamer-#.#,gnome-software}`],
    isGeneric: true,
    example: ['Library/Caches/org.example.viewer', 'Library/Caches/com.apple.finder'],
  },
  {
    id: 'other-caches',
    name: '',
    kind: 'other_caches',
    consequence: 'probably_refilled',
    paths: [`${CACHE}/*`],
    isGeneric: true,
    isUnproven: true,
    example: ['.cache/viewer', '.cache/keepassxc'],
  },
];
