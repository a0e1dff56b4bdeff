import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomPanel } from './bottom-panel';
import { IconButton } from './button';
import { Overlay } from './overlay';
import { Scroll } from './scroll';
import { Column, Row } from './stack';
import { Text } from './text';
import { useLayout, useTheme } from './theme';
import { RADIUS, SHADOW } from './tokens';

interface SheetProps {
  /** Names the sheet. */
  title: string;
  /** The large line. With it, the title becomes a small line above. */
  headline?: string;
  onClose: () => void;
  /** Leads to the step before, inside the same sheet. Escape and Android's Back then do the same. */
  back?: { label: string; onPress: () => void };
  /** Buttons that stay in view: a row at the end of a dialog, a column on a phone. */
  footer?: ReactNode;
  /** A dialog's width. */
  width?: number;
  /** Takes all the height there is, so that it does not jump as its content changes. */
  tall?: boolean;
  /** Turn it off for content with a list of its own. The sheet is then tall. */
  scroll?: boolean;
  children: ReactNode;
}

/** A dialog on a wide window and a bottom sheet on a phone. It is open while it is rendered. */
export function Sheet({
  title,
  headline,
  onClose,
  back,
  footer,
  width = 520,
  scroll = true,
  tall = !scroll,
  children,
}: SheetProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { isWide, margin, gap } = useLayout();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const body = { gap, paddingHorizontal: margin, paddingTop: 4, paddingBottom: isWide ? 20 : 16 };

  const header = (
    <Row
      align={headline ? 'flex-start' : 'center'}
      gap={4}
      style={{ paddingHorizontal: margin - 8, paddingTop: isWide ? 16 : 0, paddingBottom: 10 }}
    >
      {back && (
        <IconButton icon={ChevronLeft} mirrors color="link" label={back.label} onPress={back.onPress} />
      )}
      <Column grow gap={4} style={[!back && { marginStart: 8 }, headline !== undefined && { marginTop: 4 }]}>
        {headline !== undefined && (
          <Text color="text2" weight={500}>
            {title}
          </Text>
        )}
        <Text variant="title" level={2}>
          {headline ?? title}
        </Text>
      </Column>
      <IconButton icon={X} label={t`Close`} onPress={onClose} />
    </Row>
  );
  const content = (
    <>
      {scroll ? (
        <Scroll contentContainerStyle={body}>{children}</Scroll>
      ) : (
        <View style={[body, { flex: 1 }]}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </>
  );

  return (
    <Overlay label={title} dims onClose={back?.onPress ?? onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { marginTop: insets.top }]}>
        {isWide ? (
          <View style={[styles.frame, styles.atTop, { paddingVertical: height < 600 ? 8 : height * 0.06 }]}>
            <View style={[styles.dialog, { width, backgroundColor: colors.surface }, tall && { flex: 1 }]}>
              {header}
              {content}
            </View>
          </View>
        ) : (
          <BottomPanel handle={header} tall={tall} onClose={onClose}>
            {content}
          </BottomPanel>
        )}
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function Footer({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { isWide, margin } = useLayout();
  const frame = { paddingHorizontal: margin, borderTopWidth: 1, borderColor: colors.border };
  return isWide ? (
    <Row
      wrap
      gap={8}
      justify="flex-end"
      style={[frame, { paddingVertical: 16, backgroundColor: colors.subtle }]}
    >
      {children}
    </Row>
  ) : (
    <Column gap={8} style={[frame, { paddingVertical: 12 }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // A centred dialog would move under the pointer whenever its content grows.
  atTop: { alignItems: 'center', justifyContent: 'flex-start', paddingHorizontal: 16 },
  dialog: {
    maxWidth: '100%',
    maxHeight: '100%',
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.sheet,
    overflow: 'hidden',
  },
});
