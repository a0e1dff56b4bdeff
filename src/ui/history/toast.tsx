import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  FIXED_TEXT_GROWTH,
  Pressable,
  RADIUS,
  Row,
  SHADOW,
  Text,
  useAnnouncement,
  useTheme,
} from '../design';
import type { PressableProps } from '../design/pressable';

interface ToastProps {
  title: string;
  detail?: string;
  action?: PressableProps;
  children?: ReactNode;
}

export function Toast({ title, detail, action, children }: ToastProps) {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Row gap={12} style={[styles.toast, { backgroundColor: colors.toast }]}>
      {children}
      <Column grow>
        <Text maxFontSizeMultiplier={FIXED_TEXT_GROWTH} color="onAccent" weight={600}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text maxFontSizeMultiplier={FIXED_TEXT_GROWTH} variant="caption" color="onAccent" tabular>
            {detail}
          </Text>
        )}
      </Column>
      {action && (
        <Pressable {...action} style={[styles.action, { outlineColor: colors.toastLink }]}>
          <Text maxFontSizeMultiplier={FIXED_TEXT_GROWTH} color="toastLink" weight={600}>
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
    marginBottom: 12,
    paddingVertical: 8,
    paddingStart: 14,
    paddingEnd: 8,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.toast,
  },
  action: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: RADIUS.card },
});
