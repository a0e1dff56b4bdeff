import type { Rule } from '../rule';

const PUBLIC = '{trunk,master,cocoapods}';

export const COCOAPODS_RULES: Rule[] = [
  {
    id: 'cocoapods-cache',
    name: 'CocoaPods',
    kind: 'package_cache',
    consequence: 'packages_download',
    paths: ['~/Library/Caches/CocoaPods', '$CP_CACHE_DIR/Pods', '$CP_HOME_DIR/cache/Pods'],
    restore: 'pod install',
    example: ['Library/Caches/CocoaPods', '.cocoapods/config.yaml'],
  },
  {
    id: 'cocoapods-public-specs',
    name: 'CocoaPods',
    kind: 'index',
    consequence: 'downloads_again',
    paths: [`~/.cocoapods/repos/${PUBLIC}`, `$CP_HOME_DIR/repos/${PUBLIC}`, `$CP_REPOS_DIR/${PUBLIC}`],
    restore: 'pod install --repo-update',
    example: ['.cocoapods/repos/trunk', '.cocoapods/repos/company-specs'],
  },
  {
    id: 'cocoapods-pods',
    name: 'CocoaPods',
    kind: 'project_outputs',
    consequence: 'project_rebuilds',
    paths: ['Pods'],
    beside: ['Podfile', 'Podfile.lock'],
    inside: ['Manifest.lock'],
    restore: 'pod install',
    example: ['code/shop/Pods', 'code/shop/LocalPods'],
  },
];
