import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { AboveList } from './long-list';
import { useProvided } from './provided';
import { Scroll } from './scroll';
import { Column, Row } from './stack';
import { Text } from './text';
import { useLayout, useTheme } from './theme';
import { SIZE } from './tokens';

/** What navigation knows of the page that a screen fills. */
export interface PageFrame {
  title: string;
  /** On a phone, the control that switches between a section's pages. It stands in for the title. */
  switcher?: ReactNode;
  back?: { label: string; onPress: () => void };
}

export const PageFrameContext = createContext<PageFrame | undefined>(undefined);

interface HeaderProps {
  /** Replaces the page's own title. */
  title?: string;
  /** Counts exactly what is listed below. */
  subtitle?: string;
  actions?: ReactNode;
}

interface ScreenProps extends HeaderProps {
  /** Turn it off for content with a `LongList`. That gets all the room, and has to keep the page's margin. */
  scroll?: boolean;
  /** For content that fills the page without a list, so that the header has nothing to scroll away with. */
  keepsHeader?: boolean;
  /** Controls under the header, which stay or scroll as it does. */
  toolbar?: ReactNode;
  /** Keeps lines short on a wide window. */
  narrow?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  scroll = true,
  keepsHeader,
  toolbar,
  narrow,
  footer,
  children,
  ...props
}: ScreenProps) {
  const { page } = useTheme();
  const { isWide, isLow, margin, gap } = useLayout();
  const { top } = useSafeAreaInsets();
  const headerScrolls = isLow && !keepsHeader;
  const header = (
    <>
      {isWide ? <WideHeader {...props} /> : <PhoneHeader {...props} />}
      {toolbar}
    </>
  );
  return (
    <View role="main" style={{ flex: 1, paddingTop: top, backgroundColor: page }}>
      {!headerScrolls && header}
      {scroll ? (
        <Scroll>
          {headerScrolls && header}
          <View
            style={[
              { flexGrow: 1, gap, padding: margin, paddingTop: isWide ? margin : 2 },
              narrow && { width: '100%', maxWidth: 720, alignSelf: 'center' },
            ]}
          >
            {children}
          </View>
        </Scroll>
      ) : (
        <AboveList
          value={headerScrolls ? <View style={{ marginHorizontal: -margin }}>{header}</View> : undefined}
        >
          <Column grow>{children}</Column>
        </AboveList>
      )}
      {footer ? (
        <Column gap={12} style={{ paddingHorizontal: margin, paddingTop: 8, paddingBottom: 16 }}>
          {footer}
        </Column>
      ) : null}
    </View>
  );
}

function WideHeader({ title, subtitle, actions }: HeaderProps) {
  const { colors } = useTheme();
  const { margin } = useLayout();
  const frame = useProvided(PageFrameContext);
  return (
    <Row
      wrap
      gap={12}
      style={{
        minHeight: SIZE.header,
        paddingHorizontal: margin,
        paddingVertical: 6,
        rowGap: 6,
        borderBottomWidth: 1,
        borderColor: colors.border,
        alignContent: 'center',
      }}
    >
      {frame.back && (
        <IconButton {...frame.back} icon={ChevronLeft} mirrors style={{ marginHorizontal: -8 }} />
      )}
      <Row wrap align="baseline" style={{ flexGrow: 1, flexShrink: 1, columnGap: 12 }}>
        <Text variant="title" level={1}>
          {title ?? frame.title}
        </Text>
        {subtitle !== undefined && <Text color="text3">{subtitle}</Text>}
      </Row>
      <Row wrap gap={12} style={{ flexShrink: 1 }}>
        {actions}
      </Row>
    </Row>
  );
}

function PhoneHeader({ title, subtitle, actions }: HeaderProps) {
  const { margin } = useLayout();
  const frame = useProvided(PageFrameContext);
  const caption = subtitle !== undefined && (
    <Text variant="caption" color="text3" style={{ marginHorizontal: 4 }}>
      {subtitle}
    </Text>
  );
  return (
    <Column gap={frame.switcher ? 8 : 0} style={{ paddingHorizontal: margin, paddingVertical: 8 }}>
      {frame.switcher ?? (
        <Row
          wrap={!frame.back}
          style={{ minHeight: SIZE.touchTarget, marginHorizontal: 4, columnGap: 16, alignContent: 'center' }}
        >
          {frame.back && (
            <IconButton
              {...frame.back}
              icon={ChevronLeft}
              mirrors
              color="link"
              style={{ marginHorizontal: -16 }}
            />
          )}
          <Text variant={frame.back ? 'title' : 'figure'} level={1} style={{ flexGrow: 1 }}>
            {title ?? frame.title}
          </Text>
          {actions}
        </Row>
      )}
      {frame.switcher && actions ? (
        <Row wrap gap={8}>
          {caption && (
            <Column grow style={{ minWidth: '50%' }}>
              {caption}
            </Column>
          )}
          {actions}
        </Row>
      ) : (
        caption
      )}
    </Column>
  );
}
