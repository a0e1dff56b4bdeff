import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../platform';
import { displayName, displayPath } from '../words/names';
import { Directed, Row } from './stack';
import { Text, type TextProps } from './text';
import { useLayout } from './theme';

/** The user's home folder, which paths write as `~`. */
export const HomeContext = createContext<string | undefined>(undefined);

export function useDisplayPath() {
  const home = use(HomeContext);
  const platform = usePlatform();
  return (path: string) => displayPath(platform.shortPath?.(path) || path, home);
}

/** A folder of up to this many characters is never shortened. */
const SHORT_FOLDER = 8;
/** A longer one keeps room for its start and its ellipsis, without which the path would read as another. */
const ELLIPSIS_ROOM = 36;
/** A name of more characters than this mostly ends in a hash, and says less than its folder does. */
const LONG_NAME = 32;

/** A name gives up its middle, so that its ending shows. Android can do that only on one line. */
export const cutTo = (numberOfLines: number) =>
  ({ numberOfLines, ellipsizeMode: numberOfLines === 1 ? 'middle' : 'tail' }) as const;

interface PathTextProps extends Pick<TextProps, 'variant' | 'grow'> {
  path: string;
  /** The last name is as muted as the rest, for a path beside or under its name. */
  muted?: boolean;
  /** Shows all of it, over as many lines as that takes. */
  wraps?: boolean;
}

/**
 * A path reads left to right in every language. When it is too long it gives up its middle, and keeps the
 * folders nearest to the name, since those tell it from its neighbours in a list.
 */
export function PathText({ path, variant, grow, muted, wraps }: PathTextProps) {
  const shown = useDisplayPath()(path);
  const reserve = ELLIPSIS_ROOM * useLayout().textScale;
  const cut = shown.lastIndexOf('/') + 1;
  const folder = shown.slice(0, cut);
  const text = { variant, color: 'text3', dir: 'ltr' } as const;
  const name = (
    <Text dir={wraps ? undefined : 'ltr'} color={muted ? 'text3' : 'text'}>
      {shown.slice(cut)}
    </Text>
  );
  if (wraps || folder.length <= SHORT_FOLDER) {
    return (
      <Row grow={grow} style={styles.line}>
        <Text {...text} {...(wraps ? { selectable: true } : cutTo(1))} style={styles.yielding}>
          {folder}
          {name}
        </Text>
      </Row>
    );
  }

  const start = /^~\u200E?\//.exec(folder)?.[0] ?? '';
  const nameYields = muted && shown.length - cut > LONG_NAME;
  return (
    <Row grow={grow} style={styles.line}>
      <Directed accessible direction="ltr" style={[styles.line, { paddingStart: reserve }]}>
        <Text {...text} style={[styles.whole, { marginStart: -reserve }]}>
          {start}
        </Text>
        {/* A browser shortens a line only at its end, which is on the left in a right-to-left one. */}
        <Text {...text} dir="rtl" numberOfLines={1} ellipsizeMode="head" style={styles.intoReserve}>
          <Text dir="ltr" style={styles.leftToRight}>
            {folder.slice(start.length)}
          </Text>
        </Text>
        <Text {...text} {...cutTo(1)} style={!nameYields && styles.whole}>
          {name}
        </Text>
      </Directed>
    </Row>
  );
}

/** A file's name without its folder, on one line unless told otherwise. */
export function NameText({
  name,
  numberOfLines = 1,
  ...props
}: Omit<TextProps, 'children'> & { name: string }) {
  return (
    <Text {...cutTo(numberOfLines)} {...props} style={[styles.yielding, props.style]}>
      <Text dir="ltr">{displayName(name)}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
  yielding: { minWidth: 0 },
  // iOS does not know `dir`, and would move the last slash to the front.
  leftToRight: { writingDirection: 'ltr' },
  // In a browser one line of text is otherwise at most as wide as its row, less the reserve.
  intoReserve: { maxWidth: '200%' },
  whole: { flexShrink: 0, maxWidth: '100%' },
});
