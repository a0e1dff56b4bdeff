import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import {
  announce,
  Column,
  BAR_TEXT_GROWTH,
  Pressable,
  RADIUS,
  Row,
  SHADOW,
  Text,
  useLayout,
  useTheme,
} from '../design';
import type { PressableProps } from '../design/pressable';
import { dotted } from '../words/counts';

interface ToastProps {
  title: string;
  detail?: string;
  action?: PressableProps;
  /** Decoration, which gives its room to large text. */
  children?: ReactNode;
}

export function Toast({ title, detail, action, children }: ToastProps) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  // The detail changes every second, and is said only along with a new title.
  const say = useEffectEvent((news: string) => announce(dotted(news, detail)));
  useEffect(() => say(title), [title]);
  return (
    <Row wrap={hasLargeText} justify="flex-end" style={[styles.toast, { backgroundColor: colors.toast }]}>
      {!hasLargeText && children}
      <Column grow style={hasLargeText && { minWidth: '70%' }}>
        <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} color="onAccent" weight={600}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} variant="caption" color="onAccent" tabular>
            {detail}
          </Text>
        )}
      </Column>
      {action && (
        <Pressable {...action} style={[styles.action, { outlineColor: colors.toastLink }]}>
          <Text maxFontSizeMultiplier={BAR_TEXT_GROWTH} color="toastLink" weight={600}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: 400,
    minHeight: 64,
    columnGap: 12,
    marginBottom: 12,
    paddingVertical: 8,
    paddingStart: 14,
    paddingEnd: 8,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.toast,
  },
  action: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: RADIUS.card },
});
