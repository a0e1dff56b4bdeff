import { ANY_CACHE, CONFIG } from './places';

const MAC_APP_DATA = '~/Library/{Caches,Containers,Application Support,Logs}';

/** Removing these breaks a sync that may have changes to send, so they are refused in any home. */
export const LIVE_STATE = [
  '~/Library/Caches/{CloudKit*,FamilyCircle,com.apple.{bird,cloudd,CloudDocs,iCloud}*}',
  '~/Library/Application Support/{CloudDocs,FileProvider,Google/DriveFS}',
];

/** Entries among caches that are more than caches. */
const NOT_CACHES = [
  // The state of system services, and compiled models that running apps depend on.
  '~/Library/{Caches,Containers,Application Support}/com.apple.*',
  '~/Library/Caches/{PassKit,*ShortcutsSandboxCache,*/com.apple.e5rt.e5bundlecache}',
  '~/Library/Caches/{Animoji,GameKit,GeoServices,SiriTTS,familycircled,askpermissiond}',
  // Licences and plug-in state.
  '~/Library/Caches/{Adobe *,com.{paceap,native-instruments,izotope,lasersoft-imaging,displaylink}.*}',
  // A running app writes these again without end.
  '~/Library/Caches/{GIPPseudonymousID,CCTClearcutLogger}',
  // Security software raises a tamper alarm.
  `${MAC_APP_DATA}/com.{{crowdstrike,sentinelone,eset,jamf,jamfsoftware,paloaltonetworks}.,cisco.{anyconnect,secureclient}}*`,
  // Live sockets, mounts of real documents, and what a running desktop uses.
  `${ANY_CACHE}/{kitty,docker-secrets-engine,*zellij,doc,gvfs,obexd,wallpaper,gnome-control-center,evolution}`,
  '~/.cache/{kwin,plasmashell,drkonqi,qtshadercache-*,*.kcache,sessions}',
  // Unsaved text and the history of edits.
  `${ANY_CACHE}/{vim,nvim,emacs,helix,JetBrains,Google/AndroidStudio*}`,
  // Programs, models and help pages that do not come back by themselves.
  `${ANY_CACHE}/{ms-playwright*,camoufox,Buzz,tealdeer,tlrc}`,
];

/** Password managers, input methods, VPN, sync and backup clients: unsent changes, learned words, profiles. */
const STATEFUL_APPS = [
  '*{1password,agilebits,bitwarden,keepass,lastpass,dashlane,enpass,nordpass,strongbox,proton}*',
  '{*inputmethod*,*sogou*,ibus*,fcitx*,*.rime.*,mozc}',
  '{*vpn*,com.nssurge.*,*wireguard*,*tailscale*,*tunnelblick*,*clash*,*shadowsocks*,*v2ray*}',
  '*{dropbox,onedrive,drivefs,nextcloud,owncloud,syncthing,resilio,pcloud,seafile,megasync,synology}*',
  '{com.box.*,rclone,borg,restic,kopia,duplicity,deja-dup,*backblaze*,*crashplan*,com.haystacksoftware.*}',
];

/** Nothing in these is offered, but for the very paths that a profile names. */
export const KEPT = [
  ...NOT_CACHES,
  ...STATEFUL_APPS.map(
    (names) => `~/{Library/{Caches,Containers,Application Support},.cache,.config,.var/app,snap}/${names}`,
  ),
  '~/Library/{Mail,Messages,Calendars,Contacts,Reminders,Safari,Thunderbird,Fonts,Preferences}',
  '~/Library/{Autosave Information,Developer/Xcode/UserData,Application Support/{AddressBook,MobileSync,Postgres}}',
  '~/Library/Containers/{com.tencent.xinWeChat,net.whatsapp.WhatsApp}',
  '~/Library/Group Containers/{*com.apple.*,UBF8T346G9.Office}',
  `${CONFIG}/{JetBrains,{Code,Code - Insiders,VSCodium,Cursor}/{User,Backups}}`,
  '~/{.thunderbird,.claude,.codex,.gemini,.cursor,.wine,.config/dconf,VirtualBox VMs}',
  '**/Library/{Mobile Documents,CloudStorage}',
  '~/{Dropbox,OneDrive,Nextcloud}',
];

/** Live files of running programs, and other people's homes. A location in one of these lifts the rule. */
export const KEPT_UNLESS_GRANTED = ['{,/private}/{tmp,var/tmp,var/folders}', '/{Users,home}/*'];

/** No profile offers one of these or anything in one. They do not block an item that merely holds them. */
export const SEALED = [
  '**/.{git,hg,svn,jj,ipynb_checkpoints,dvc}',
  '**/{?*.sparsebundle,?*.backupbundle,Backups.backupdb,.timemachine,.snapshots,timeshift/snapshots/..}',
  '**/####-##-##-######.{backup,previous,inprogress,interrupted}',
  // The plain copies that rsnapshot and Back In Time make.
  '**/{{hourly,daily,weekly,monthly,yearly}.{#,##},backintime/*/*/*/########-######-###}',
  // The repositories of restic and Borg.
  '**/{keys/????????????????????????????????????????????????????????????????/../..,hints.{#,#*#}/..}',
  '**/{.DocumentRevisions-V100,lost+found,LocalHistory}',
  '**/{PG_VERSION,ibdata1}/..',
  '**/{docker,containers/storage}/volumes',
];

export const SEALED_FILES = [
  '**/*.{kdbx,jks,keystore,p12,p8,pem,tfstate,lrcat}',
  '**/{.env*,wallet.dat,.nomedia}',
  '**/*-{wal,shm,journal}',
];
