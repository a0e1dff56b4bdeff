import { ANY_CACHE, CHROMIUM_CACHES, CONFIG } from '../places';
import type { Rule } from '../rule';

const IN_PROFILES = `{,Default/,*Profile*/}${CHROMIUM_CACHES}`;

const CHROMIUM_BROWSERS = [
  { name: 'Chrome', mac: 'Google/Chrome', linux: 'google-chrome', programs: ['Google Chrome', 'chrome'] },
  { name: 'Chromium', mac: 'Chromium', linux: 'chromium', programs: ['Chromium', 'chromium-browser'] },
  { name: 'Edge', mac: 'Microsoft Edge', linux: 'microsoft-edge', programs: ['Microsoft Edge', 'msedge'] },
  {
    name: 'Brave',
    mac: 'BraveSoftware/Brave-Browser',
    linux: 'BraveSoftware/Brave-Browser',
    programs: ['Brave Browser', 'brave'],
  },
  { name: 'Vivaldi', mac: 'Vivaldi', linux: 'vivaldi', programs: ['Vivaldi', 'vivaldi-bin'] },
  { name: 'Opera', mac: 'com.operasoftware.Opera', linux: 'opera', programs: ['Opera'] },
];

export const BROWSER_RULES: Rule[] = [
  ...CHROMIUM_BROWSERS.map(({ name, mac, linux, programs }): Rule => ({
    id: name.toLowerCase(),
    name,
    kind: 'cache',
    consequence: 'pages_reload',
    paths: [
      `~/{Library/Caches/${mac},.cache/${linux}}`,
      `~/{Library/Application Support/${mac},.config/${linux}}/${IN_PROFILES}`,
    ],
    row: 'shared',
    programs,
    example: [`.config/${linux}/Default/GPUCache`, `.config/${linux}/Default/Service Worker/ScriptCache`],
  })),
  {
    id: 'arc',
    name: 'Arc',
    kind: 'cache',
    consequence: 'pages_reload',
    paths: [
      '~/Library/Caches/{Arc,company.thebrowser.Browser}',
      `~/Library/Application Support/Arc/User Data/${IN_PROFILES}`,
    ],
    row: 'shared',
    programs: ['Arc'],
    example: ['Library/Caches/Arc', 'Library/Application Support/Arc/User Data/Default/Cookies'],
  },
  {
    id: 'firefox',
    name: 'Firefox',
    kind: 'cache',
    consequence: 'pages_reload',
    paths: [
      '~/Library/{Caches,Application Support}/Firefox/Profiles',
      `${ANY_CACHE}/mozilla/firefox`,
      '~/{.mozilla,.config/mozilla}/firefox',
    ].map((profiles) => `${profiles}/*/{cache2,startupCache,thumbnails,shader-cache}`),
    row: 'shared',
    programs: ['firefox', 'firefox-bin', 'firefox-esr'],
    example: [
      '.cache/mozilla/firefox/k3x.default/cache2',
      '.mozilla/firefox/k3x.default/storage/default/site/cache',
    ],
  },
  {
    id: 'safari',
    name: 'Safari',
    kind: 'cache',
    consequence: 'pages_reload',
    paths: [
      '~/Library/{,Containers/com.apple.Safari/Data/Library/}Caches/com.apple.Safari',
      '~/Library/Containers/com.apple.Safari/Data/Library/Caches/WebKit',
    ],
    row: 'shared',
    programs: ['Safari'],
    example: ['Library/Caches/com.apple.Safari', 'Library/Safari'],
  },
  {
    id: 'chrome-on-device-model',
    name: 'Chrome',
    kind: 'models',
    consequence: 'large_download',
    paths: [`${CONFIG}/{Google/Chrome,google-chrome}/OptGuideOnDeviceModel`],
    programs: ['Google Chrome', 'chrome'],
    example: ['.config/google-chrome/OptGuideOnDeviceModel', '.config/google-chrome/Default/Login Data'],
  },
];
