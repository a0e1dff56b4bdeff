/** Where a tool that follows each system's custom keeps its cache. */
export const CACHE = '~/{Library/Caches,.cache}';

/** Where an Electron app or a Chromium browser keeps its profile. */
export const CONFIG = '~/{Library/Application Support,.config,.var/app/*/config,snap/*/*/.config}';

export const DATA = '~/{Library/Application Support,.local/share}';

/** With the caches of Flatpak and Snap apps. */
export const ANY_CACHE = '~/{Library/Caches,.cache,.var/app/*/cache,snap/*/common/.cache}';

/** The folders in a Chromium profile that hold nothing of the user's. */
export const CHROMIUM_CACHES =
  '{Cache,Code Cache,GPUCache,Dawn*Cache,GraphiteDawnCache,GrShaderCache,ShaderCache,component_crx_cache,extensions_crx_cache,Crashpad/completed}';

/** A name such as `org.example.viewer`. */
export const APP_ID = '{com,org,net,io,app,dev,ai,co,me,us,de,fr,uk,ru,ch,nl,jp,cn,tv}.?*.?*';
