/** Where Mac apps are installed, and plug-ins, which have ids and data too. `/` is the disk of the home. */
export const APP_FOLDERS = [
  '{~,}/Applications{,/Unity/Hub/Editor}',
  '/{opt/homebrew,usr/local}/Caskroom',
  '/Users/Shared/Epic Games',
  '~/Library/Application Support/{Setapp/Applications,Steam/steamapps/common,JetBrains/Toolbox/apps,Autodesk/webdeploy}',
  '{~,}/Library/{Input Methods,PreferencePanes,Screen Savers,QuickLook,Spotlight,Internet Plug-Ins,Audio/Plug-Ins}',
];

export const BUNDLE_NAME =
  /.\.(app|appex|xpc|systemextension|prefPane|saver|qlgenerator|mdimporter|plugin|component|vst3?|driver)$/i;

/** The folders in an app whose bundles have ids of their own. A star stands for each framework. */
export const HELPER_FOLDERS = [
  'Contents/Library/{LoginItems,SystemExtensions,QuickLook,Spotlight}',
  'Contents/{PlugIns,Extensions,XPCServices,Helpers,Frameworks,Applications,MacOS,Resources,SharedSupport}',
  'Contents/Frameworks/*/{Helpers,XPCServices}',
];

/** Folders that have one entry for each installed program, under its id or name. */
export const REGISTERS = {
  // Command-line tools name their folders as apps do.
  mac: ['/{opt/homebrew,usr/local}/Cellar', '~/{.cargo,.local,go}/bin'],
  flatpak: ['{/var/lib,~/.local/share,$XDG_DATA_HOME}/flatpak/app', '$FLATPAK_{USER,SYSTEM}_DIR/app'],
  snap: ['{,/var/lib/snapd}/snap'],
};

/** Its files name further installations, which can be on other disks. */
export const FLATPAK_INSTALLATIONS = '/etc/flatpak/installations.d';
