import type { RawPath } from '../../model/path';
import type { Platform } from '../../model/platform';

/** A place that "Add location" offers. */
export interface Place {
  kind: 'home' | 'startup_disk' | 'applications' | 'volume' | 'folder' | 'tool';
  /** Its own name. Screens have their own words for the home, the startup disk and Applications. */
  name: string;
  /** Where it is, if that is known before it is granted. */
  path?: RawPath;
  /** Gets access, through the system's picker if need be, and gives the location's uri. Nothing on cancel. */
  grant(): Promise<string | undefined>;
}

/** The machine that the engine runs on. What is optional is missing where the system has no such thing. */
export interface Device {
  platform: Platform;
  /** The user's own home, resolved. */
  home?: RawPath;
  /** The folder of this app's database, journals and trash, resolved. */
  dataFolder: RawPath;
  /** The environment, for the variables that move a tool's store. */
  variables: Readonly<Record<string, string | undefined>>;
  /** A random UUID. */
  newId(): string;
  isOnline(): Promise<boolean>;
  places(): Promise<Place[]>;
  /** Opens the system's folder picker, and gives the chosen location's uri. Nothing on cancel. */
  pickFolder?(startAt?: RawPath): Promise<string | undefined>;
  /** Shows an item in the system's file manager. */
  reveal?(path: RawPath): Promise<void>;
  quickLook?(path: RawPath): Promise<void>;
  /** Used space on the folder's volume that the system frees when it needs room. */
  purgeableBytes?(folder: RawPath): Promise<number>;
  fullDiskAccess?: {
    /** The app that macOS asks about, which is the terminal when that started the host. */
    appName: string;
    isGranted(): Promise<boolean>;
    openSettings(): Promise<void>;
  };
}
