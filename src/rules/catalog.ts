import {
  CONSEQUENCE_REASONS,
  DEV_ECOSYSTEMS,
  type CleanupProfile,
  type Ecosystem,
} from '../model/cleanup-profile';
import type { Finding } from '../model/finding';
import { REASON_RISKS } from '../model/risk';
import { ANY_APP_RULES } from './profiles/any-app';
import { APP_RULES, ELECTRON_APP_RULES } from './profiles/apps';
import { BACKUP_RULES } from './profiles/backups';
import { BROWSER_RULES } from './profiles/browsers';
import { COCOAPODS_RULES } from './profiles/cocoapods';
import { DOCKER_RULES } from './profiles/docker';
import { EDITOR_RULES } from './profiles/editors';
import { FUNCTIONAL_RULES } from './profiles/functional';
import { GRADLE_RULES } from './profiles/gradle';
import { GUESS_RULES } from './profiles/guesses';
import { INFRASTRUCTURE_RULES } from './profiles/infrastructure';
import { INSTALLER_RULES } from './profiles/installers';
import { JAVASCRIPT_OUTPUT_RULES } from './profiles/javascript-outputs';
import { JAVASCRIPT_TOOL_RULES } from './profiles/javascript-tools';
import { JVM_RULES } from './profiles/jvm';
import { LANGUAGE_RULES } from './profiles/languages';
import { LOG_RULES } from './profiles/logs';
import { MODEL_RULES } from './profiles/models';
import { NATIVE_RULES } from './profiles/native';
import { NODE_PACKAGE_RULES } from './profiles/node-packages';
import { OTHER_OUTPUT_RULES } from './profiles/other-outputs';
import { PERSONAL_RULES } from './profiles/personal';
import { PYTHON_RULES } from './profiles/python';
import { PYTHON_TOOL_RULES } from './profiles/python-tools';
import { SWIFT_OUTPUT_RULES } from './profiles/swift-outputs';
import { SYSTEM_RULES } from './profiles/system';
import { TRASH_RULES } from './profiles/trash';
import { DEVICE_SUPPORT_RULES, XCODE_RULES } from './profiles/xcode';
import type { Rule } from './rule';

/** Of two rules that match one path, the earlier owns it. So the rules for any app's data come last. */
const SHELVES: [Ecosystem, ...Rule[][]][] = [
  ['xcode', XCODE_RULES, DEVICE_SUPPORT_RULES, SWIFT_OUTPUT_RULES],
  ['docker', DOCKER_RULES],
  ['npm', NODE_PACKAGE_RULES, JAVASCRIPT_OUTPUT_RULES],
  ['gradle', GRADLE_RULES],
  ['cocoapods', COCOAPODS_RULES],
  ['pip', PYTHON_RULES],
  ['other', JAVASCRIPT_TOOL_RULES, JVM_RULES, PYTHON_TOOL_RULES, NATIVE_RULES, LANGUAGE_RULES],
  ['other', FUNCTIONAL_RULES, INFRASTRUCTURE_RULES, EDITOR_RULES, MODEL_RULES, OTHER_OUTPUT_RULES],
  ['trash', TRASH_RULES],
  ['browsers', BROWSER_RULES],
  ['system', SYSTEM_RULES],
  ['logs', LOG_RULES],
  ['installers', INSTALLER_RULES],
  ['backups', BACKUP_RULES],
  ['personal', PERSONAL_RULES],
  ['apps', APP_RULES, ELECTRON_APP_RULES, ANY_APP_RULES],
  ['looks_like_cache', GUESS_RULES],
];

/** A rule, with the CleanupProfile record that follows from it. */
export type Profile = Rule & CleanupProfile & Pick<Finding, 'category'> & { rank: number };

function categoryOf(ecosystem: Ecosystem): Finding['category'] {
  if (DEV_ECOSYSTEMS.some((name) => name === ecosystem)) return 'dev';
  return ecosystem === 'personal' ? 'media' : 'cache';
}

export const PROFILES: Profile[] = SHELVES.flatMap(([ecosystem, ...rules]) =>
  rules.flat().map((rule) => ({ rule, ecosystem, category: categoryOf(ecosystem) })),
).map(({ rule, ecosystem, category }, rank) => ({
  ...rule,
  ecosystem,
  category,
  rank,
  pathPatterns: rule.paths,
  risk: REASON_RISKS[CONSEQUENCE_REASONS[rule.consequence]],
  requiredTier: category === 'dev' ? 'developer' : 'core',
}));
