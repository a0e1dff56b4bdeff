import type { AppSystem, Belonging } from '../model/app';

/** A folder in a home in which each app has an entry of its own. */
export interface AppDataPlace {
  folder: string;
  kind: Belonging['kind'];
  system?: AppSystem;
  /** Its group is the part of an entry's name that names the app. Without it, that is the whole name. */
  named?: RegExp;
  /** What else than an app's id an entry can stand for. */
  also?: 'name' | 'group' | 'program';
  /** What an entry must hold. */
  holds?: string;
  isOnPhonesOnly?: boolean;
}

const PHONE_APP_ID = /^((?:com|org|net|io|app|dev)\.\w+\.[\w.]+)$/;

export const APP_DATA_PLACES: AppDataPlace[] = [
  { folder: 'Library/Application Support', kind: 'user_data', also: 'name' },
  { folder: 'Library/{Containers,Application Scripts,WebKit}', kind: 'user_data' },
  {
    folder: 'Library/Group Containers',
    kind: 'user_data',
    named: /^(?:[A-Z\d]{10}\.)?(?:group\.)?(.+)$/,
    also: 'group',
  },
  { folder: 'Library/Caches', kind: 'cache', named: /^(.+?)(?:\.ShipIt|-updater)?$/, also: 'name' },
  { folder: 'Library/Logs', kind: 'logs', also: 'name' },
  { folder: 'Library/Preferences', kind: 'settings', named: /^(.+)\.plist$/ },
  { folder: 'Library/Preferences/ByHost', kind: 'settings', named: /^(.+)\.[\dA-F-]{36}\.plist$/i },
  { folder: 'Library/Saved Application State', kind: 'settings', named: /^(.+)\.savedState$/ },
  { folder: 'Library/{HTTPStorages,Cookies}', kind: 'sign_ins', named: /^(.+?)(?:\.binarycookies)?$/ },
  { folder: 'Library/LaunchAgents', kind: 'login_item', named: /^(.+)\.plist$/, also: 'program' },

  { folder: '.var/app', kind: 'user_data', system: 'flatpak' },
  { folder: '.local/share/flatpak/overrides', kind: 'settings', system: 'flatpak' },
  { folder: '{snap,.snap/data}', kind: 'user_data', system: 'snap', holds: '{common,current}' },

  { folder: 'Android/media', kind: 'user_data', system: 'phone', named: PHONE_APP_ID },
  { folder: '.', kind: 'user_data', system: 'phone', named: PHONE_APP_ID, isOnPhonesOnly: true },
];

const inVendorFolder = (id: string, folder: string) =>
  [
    { id, path: `Library/Application Support/${folder}`, kind: 'user_data' },
    { id, path: `Library/Caches/${folder}`, kind: 'cache' },
  ] as const;

/** Folders that are named neither for their app's id nor for its name. */
export const KNOWN_APP_DATA: { id: string; path: string; kind: Belonging['kind'] }[] = [
  ...inVendorFolder('com.google.Chrome', 'Google/Chrome'),
  ...inVendorFolder('com.google.Chrome.canary', 'Google/Chrome Canary'),
  ...inVendorFolder('com.brave.Browser', 'BraveSoftware/Brave-Browser'),
  ...inVendorFolder('com.microsoft.teams', 'Microsoft/Teams'),
  { id: 'com.apple.dt.Xcode', path: 'Library/Developer/Xcode/DerivedData', kind: 'cache' },
];

/** Names that no one app owns, however orphaned they look. Letter case does not matter. */
export const OWNERLESS_NAMES = [
  // macOS.
  '{,*.}com.apple.*',
  '{systemgroup,is.workflow,org.cups,org.swift,tvappservices}.*',
  '{AddressBook,Animoji,CallHistory*,CloudDocs,CloudKit,ControlCenter,CrashReporter,DiagnosticReports}',
  '{DifferentialPrivacy,DiskImages,Dock,FaceTime,FamilyCircle,FileProvider,GameKit,GeoServices,iCloud}',
  '{Knowledge,Maps,Metadata,MobileSync,Music,PassKit,ProApps,Siri*,Spotlight,SyncServices,.GlobalPreferences*}',
  // Libraries that many apps embed.
  '{org.sparkle-project,com.plausiblelabs,com.segment,com.launchdarkly,com.paddle,org.chromium}.*',
  '{io.sentry,com.crashlytics,com.qtproject,com.trolltech,com.github.Electron,com.firebase,com.bugsnag}*',
  '{SentryCrash,KSCrash,Paddle,DevMate,CEF,JNA,Electron}',
  // Shared by a vendor's apps.
  '{Apple,Google,Microsoft,Adobe,Mozilla,JetBrains,BraveSoftware,Autodesk,Logi,Logitech}',
  'com.{google.{Keystone,GoogleUpdater,SoftwareUpdate},microsoft.{autoupdate,office,shared},paceap.}*',
  // Command-line tools and runtimes.
  '{homebrew.mxcl,sh.brew,org.nixos,org.python,org.R-project,org.llvm,com.oracle.java*,net.java}.*',
  '{*-nodejs,go,gh,git,gcloud,configstore,Jupyter,virtualenv,pylint,staticcheck,clang,lldb,mkcert,sops}',
  '{Caddy,k9s,lazygit,nushell,fish,nvim,rclone,pip,pnpm,Yarn,Homebrew,Python,Java}',
];

/** An id that ends in one of these has the app's name further up, as `com.spotify.client` does. */
export const NOT_A_NAME = /^(app|application|client|desktop|mac|macos|osx|android|helper|agent|main|\d+)$/i;
