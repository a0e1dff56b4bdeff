import type { TRPCLink } from '@trpc/client';
import { createContext } from 'react';
import type { Api } from '../engine/api/router';
import type { Language } from '../model/settings';
import { useProvided } from './design/provided';
import type { Direction, Scheme } from './design/theme';

export interface KeyPress {
  /** As in a keyboard event: `f`, `ArrowUp`, `Backspace`. */
  key: string;
  /** Command on a Mac, Control elsewhere. */
  command: boolean;
  shift: boolean;
  alt: boolean;
  /** The key is being held down. */
  repeat: boolean;
  /** Whether a text field has the focus. */
  typing: boolean;
}

/** All that differs between a phone and the desktop. An entry point hands it to the app. */
export interface Platform {
  link: TRPCLink<Api>;
  /** The engine is in the app's own process, so it may be slow to open, but cannot be lost. */
  holdsEngine?: boolean;
  /** The system's language tags, the preferred one first. */
  languages(): readonly string[];
  applyLanguage?(language: Language, direction: Direction): void;
  applyTheme?(scheme: Scheme, background: string): void;
  /** A mouse or trackpad allows denser rows than a finger. */
  hasPointer: boolean;
  /** How much larger than usual the user wants text, where React Native does not know of it. */
  textZoom?: number;
  /** The window has Back and Forward. */
  hasHistory?: boolean;
  /** The system's typeface, where text does not have it by default. */
  fontFamily?: string;
  /**
   * iOS ignores a modal that opens or closes while another one does, and then takes no more touches.
   * There, sheets are plain views over the app, and only a menu is a modal.
   */
  hasOneModal?: boolean;
  /** Gets Skia ready, and says whether it can draw here. */
  canDraw(): Promise<boolean>;
  copy(text: string): Promise<void>;
  saveExport(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** An address from which an image view can load the picture at this path. */
  thumbnail?(path: string): string | undefined;
  /** Leaves out the system's own folders at the start of a path, as a phone's file manager does. */
  shortPath?(path: string): string;
  /** Notes which control has the keyboard's focus, and gives the way to return it there. */
  noteFocus?(): () => void;
  /** Listens to the keyboard until the result is called. The handler says whether it used the key. */
  onKey?(handler: (press: KeyPress) => boolean): () => void;
}

export const PlatformContext = createContext<Platform | undefined>(undefined);

export function usePlatform(): Platform {
  return useProvided(PlatformContext);
}
