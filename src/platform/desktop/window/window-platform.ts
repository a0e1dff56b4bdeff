import type { Platform } from '../../../ui/platform';

const USUAL_FONT_SIZE = 16;

let drawing: Promise<boolean> | undefined;

/** What the screens get from the browser that shows them. */
export function windowPlatform(): Omit<Platform, 'link'> {
  const page = document.documentElement;
  return {
    languages: () => navigator.languages,
    applyLanguage: (lang, dir) => Object.assign(page, { lang, dir }),
    applyTheme: (colorScheme, backgroundColor) => Object.assign(page.style, { colorScheme, backgroundColor }),
    fontFamily: '-apple-system, BlinkMacSystemFont, Inter, system-ui, sans-serif',
    textZoom: parseFloat(getComputedStyle(page).fontSize) / USUAL_FONT_SIZE,
    hasHistory: true,
    hasPointer: !matchMedia('(pointer: coarse)').matches,
    canDraw: () => (drawing ??= loadSkia().catch(() => false)),
    copy: (text) => navigator.clipboard.writeText(text),
    saveExport({ name, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
      return Promise.resolve();
    },
    noteFocus() {
      const control = document.activeElement;
      return () => {
        if (control instanceof HTMLElement) control.focus();
      };
    },
    onKey(handler) {
      function listener(event: KeyboardEvent) {
        const command = navigator.userAgent.includes('Mac') ? event.metaKey : event.ctrlKey;
        const isUsed =
          !event.isComposing &&
          handler({
            key: command ? shortcutKey(event) : event.key,
            command,
            shift: event.shiftKey,
            alt: event.altKey,
            repeat: event.repeat,
            typing: event.target instanceof Element && event.target.matches(':read-write'),
          });
        if (isUsed) event.preventDefault();
      }
      // react-native-web stops a text field's key events from bubbling.
      addEventListener('keydown', listener, { capture: true });
      return () => removeEventListener('keydown', listener, { capture: true });
    },
  };
}

/** Caps Lock does not change a shortcut. A key with another script's letter, or a digit's, goes by its place. */
function shortcutKey({ key, code }: KeyboardEvent): string {
  const isLatin = /^[ -~]$/.test(key);
  const place = (isLatin ? /^Digit(.)$/ : /^(?:Digit|Key)(.)$/).exec(code)?.[1];
  return place?.toLowerCase() ?? (isLatin ? key.toLowerCase() : key);
}

/** Skia is several times the size of the screens, so it is loaded only when a map is to be drawn. */
async function loadSkia(): Promise<boolean> {
  if (!document.createElement('canvas').getContext('webgl2')) return false;
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return true;
}
