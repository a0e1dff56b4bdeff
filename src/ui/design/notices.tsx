import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Signal } from './signal';
import { Row } from './stack';
import { Text } from './text';
import { useLayout, useTheme } from './theme';
import { RADIUS, SHADOW } from './tokens';
import { useIsLate } from './use-is-late';

const SHORTEST_MS = 3000;
const MS_PER_CHARACTER = 80;

/** A screen reader ignores what a region holds when it appears. */
const SETTLE_MS = 100;
/** Long enough for a screen reader to pick it up, and too short to be said again in the next sheet. */
const SPOKEN_MS = 1000;

interface Announcement {
  id: number;
  message: string;
}

const shown = new Signal<{ message: string } | undefined>(undefined);
const spoken = new Signal<readonly Announcement[]>([]);
let announced = 0;

/** Shows a short message over everything else, and reads it out. */
export function notify(message: string) {
  shown.set({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

export const dismissNotice = () => shown.set(undefined);

/** Tells a screen reader what sighted people can see happen. */
export function announce(message: string) {
  spoken.set([...spoken.get().filter((other) => other.message !== message), { id: announced++, message }]);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` when it appears and whenever it changes. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}

/** A browser has no call that speaks, and reads out what is added to this status region instead. */
export function Notices() {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const { top } = useSafeAreaInsets();
  const notice = useSyncExternalStore(shown.subscribe, shown.get);
  const announcements = useSyncExternalStore(spoken.subscribe, spoken.get);
  const isSettled = useIsLate(SETTLE_MS);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(dismissNotice, SHORTEST_MS + notice.message.length * MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View role="status" aria-atomic={false} style={[styles.region, { top: top + (isWide ? 12 : 4) }]}>
      {isSettled && notice && (
        <Row
          gap={4}
          style={[
            styles.toast,
            isWide ? styles.overWide : styles.overNarrow,
            { backgroundColor: colors.toast },
          ]}
        >
          <Text color="onAccent" weight={500} style={{ flexGrow: 1, paddingVertical: 8 }}>
            {notice.message}
          </Text>
          <IconButton icon={X} color="onAccent" label={t`Dismiss`} onPress={dismissNotice} />
        </Row>
      )}
      {isSettled && announcements.map((announcement) => <Spoken key={announcement.id} {...announcement} />)}
    </View>
  );
}

function Spoken({ id, message }: Announcement) {
  useEffect(() => {
    const timer = setTimeout(() => spoken.set(spoken.get().filter((other) => other.id !== id)), SPOKEN_MS);
    return () => clearTimeout(timer);
  }, [id]);
  return (
    <Text testID="spoken" style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', start: 8, end: 8, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { padding: 4, paddingStart: 16, borderRadius: RADIUS.sheet, boxShadow: SHADOW.toast },
  overWide: { maxWidth: 560 },
  // It covers a page's header whole, or slivers of its controls would be left to hit by mistake.
  overNarrow: { width: '100%' },
  unseen: { width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
