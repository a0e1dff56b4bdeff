import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  type Glyph,
  Icon,
  Pressable,
  RADIUS,
  Scroll,
  SIZE,
  Text,
  useLayout,
  useTheme,
} from '../design';
import { AppMark } from './app-mark';
import { OUTLINE } from './outline';
import { type PageName, PAGES } from './pages';
import { SidebarStatus } from './sidebar-status';
import { useGo } from './use-go';

export const Sidebar = memo(function Sidebar({ current }: { current: PageName | undefined }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { direction } = useLayout();
  const insets = useSafeAreaInsets();
  const paddingStart = direction === 'rtl' ? insets.right : insets.left;
  return (
    <View
      role="navigation"
      aria-label={t`Sections`}
      style={{
        width: SIZE.sidebar + paddingStart,
        paddingStart,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        borderEndWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.sidebar,
      }}
    >
      <Column justify="center" style={{ minHeight: SIZE.header, paddingHorizontal: 16 }}>
        <AppMark />
      </Column>
      <Scroll contentContainerStyle={{ gap: 8, paddingHorizontal: 12, paddingVertical: 4 }}>
        {OUTLINE.map(({ section, title, icon, listed }) => {
          const subpages = listed.filter((page) => PAGES[page].title.id !== title.id);
          const isHere = current !== undefined && PAGES[current].section === section;
          return (
            <View key={section} {...(subpages.length > 0 && { role: 'group', 'aria-label': t(title) })}>
              <Entry
                label={t(title)}
                icon={icon}
                page={listed[0]}
                isCurrent={isHere && !subpages.includes(current)}
              />
              {subpages.map((page) => (
                <Entry key={page} label={t(PAGES[page].title)} page={page} isCurrent={page === current} />
              ))}
            </View>
          );
        })}
      </Scroll>
      <SidebarStatus showsScan={current !== 'overview'} />
    </View>
  );
});

interface EntryProps {
  label: string;
  /** A section has one, and a page under it has none. */
  icon?: Glyph;
  page: PageName;
  isCurrent: boolean;
}

function Entry({ label, icon, page, isCurrent }: EntryProps) {
  const { colors } = useTheme();
  const { isTouch, target } = useLayout();
  const go = useGo();
  return (
    <Pressable
      label={label}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={() => go(page)}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: 10,
          minHeight: icon || isTouch ? target : 28,
          paddingStart: icon ? 8 : 34,
          paddingEnd: 8,
          borderRadius: RADIUS.button,
        },
        isCurrent && { backgroundColor: colors.fill },
      ]}
    >
      {icon && <Icon icon={icon} color={isCurrent ? 'link' : 'text2'} />}
      <Text weight={isCurrent ? 600 : icon ? 500 : 400} color={isCurrent || icon ? 'text' : 'text2'}>
        {label}
      </Text>
    </Pressable>
  );
}
