import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Signal } from './signal';
import { Row } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SHADOW } from './tokens';

const SHORTEST_MS = 3000;
const MS_PER_CHARACTER = 80;

const current = new Signal<{ message: string; isVisible: boolean } | undefined>(undefined);

/** Shows a short message over everything else, and reads it out. */
export function notify(message: string) {
  current.set({ message, isVisible: true });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Tells a screen reader what sighted people can see happen. */
export function announce(message: string) {
  if (!current.get()?.isVisible) current.set({ message, isVisible: false });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` when it appears and whenever it changes. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}

const dismiss = () => current.set(undefined);

/** A browser has no call that speaks, and reads out what changes in this status region instead. */
export function Notices() {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const notice = useSyncExternalStore(current.subscribe, current.get);
  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(dismiss, SHORTEST_MS + notice.message.length * MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View role="status" style={[styles.region, { top: top + 12 }]}>
      {notice?.isVisible === false && <Text style={styles.unseen}>{notice.message}</Text>}
      {notice?.isVisible && (
        <Row gap={4} style={[styles.toast, { backgroundColor: colors.toast }]}>
          <Text color="onAccent" weight={500} style={{ paddingVertical: 8 }}>
            {notice.message}
          </Text>
          <IconButton icon={X} color="onAccent" label={t`Dismiss`} onPress={dismiss} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', start: 16, end: 16, alignItems: 'center', pointerEvents: 'box-none' },
  toast: { maxWidth: 560, padding: 4, paddingStart: 16, borderRadius: RADIUS.sheet, boxShadow: SHADOW.toast },
  unseen: { width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
