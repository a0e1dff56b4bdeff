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
const SHORT_FOLDER = 7;
/** A longer one keeps room for its ellipsis, without which the path would read as another. */
const ELLIPSIS_ROOM = 28;

interface PathTextProps extends Pick<TextProps, 'variant' | 'grow'> {
  path: string;
  /** The last name is as muted as the rest, for a path beside or under its name. */
  muted?: boolean;
  /** Shows all of it, over as many lines as that takes. */
  wraps?: boolean;
}

/** A path reads left to right in every language, and gives up its middle first when it is too long. */
export function PathText({ path, variant, grow, muted, wraps }: PathTextProps) {
  const shown = useDisplayPath()(path);
  const reserve = ELLIPSIS_ROOM * useLayout().textScale;
  const cut = shown.lastIndexOf('/');
  const folder = shown.slice(0, Math.max(cut, 0));
  const isLong = folder.length > SHORT_FOLDER;
  const text = { variant, color: 'text3', dir: 'ltr' } as const;
  const name = (
    <>
      {cut >= 0 && '/'}
      <Text color={muted ? 'text3' : 'text'}>{shown.slice(cut + 1)}</Text>
    </>
  );
  return (
    <Row grow={grow} style={{ flexShrink: 1 }}>
      {wraps ? (
        <Text {...text} selectable style={{ minWidth: 0 }}>
          {folder}
          {name}
        </Text>
      ) : (
        <Directed accessible direction="ltr" style={[styles.line, isLong && { paddingStart: reserve }]}>
          <Text
            {...text}
            numberOfLines={1}
            style={isLong ? [styles.intoReserve, { marginStart: -reserve }] : styles.whole}
          >
            {folder}
          </Text>
          <Text {...text} numberOfLines={1} ellipsizeMode="middle" style={isLong && styles.whole}>
            {name}
          </Text>
        </Directed>
      )}
    </Row>
  );
}

/** A file's name without its folder, on one line unless told otherwise. */
export function NameText({ name, ...props }: Omit<TextProps, 'children'> & { name: string }) {
  return (
    <Text numberOfLines={1} ellipsizeMode="middle" {...props} style={[{ minWidth: 0 }, props.style]}>
      <Text dir="ltr">{displayName(name)}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },

  // In a browser one line of text is otherwise at most as wide as its row, less the reserve.
  intoReserve: { maxWidth: '200%' },
  whole: { flexShrink: 0, maxWidth: '100%' },
});
