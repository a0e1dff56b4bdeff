import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { BAR_TEXT_GROWTH, Icon, Pressable, RADIUS, Row, Text, useLayout, useTheme } from '../design';
import { useArrowKeys } from '../design/use-arrow-keys';
import { OUTLINE } from './outline';
import { useGo } from './use-go';

/** From this text size on, the tabs are words alone, in two rows. */
const TWO_ROWS_FROM = 1.5;
/** As far as five labels can grow side by side. */
const ONE_ROW_GROWTH = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const arrowKeys = useArrowKeys(OUTLINE.length);
  const go = useGo();
  const { textScale, target } = useLayout();
  const hasTwoRows = textScale >= TWO_ROWS_FROM;
  return (
    <View
      role="navigation"
      aria-label={t`Sections`}
      style={{
        paddingBottom: insets.bottom,
        paddingHorizontal: Math.max(insets.left, insets.right),
        borderTopWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
      }}
    >
      <Row role="tablist" align="stretch" wrap={hasTwoRows}>
        {OUTLINE.map(({ section, title, icon, listed }, index) => {
          const isCurrent = index === state.index;
          const color = isCurrent ? 'link' : 'text3';
          return (
            <Pressable
              key={section}
              {...arrowKeys(index)}
              role="tab"
              aria-selected={isCurrent}
              label={t(title)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(title)}
              onPress={() => (isCurrent ? go(listed[0]) : navigation.navigate(section))}
              style={[
                {
                  // A long label takes room from its neighbours.
                  flexGrow: 1,
                  flexShrink: 1,
                  minWidth: 56,
                  paddingHorizontal: 2,
                  alignItems: 'center',
                  gap: 4,
                  paddingTop: 8,
                  paddingBottom: 6,
                  borderRadius: RADIUS.button,
                },
                hasTwoRows && {
                  minWidth: 112,
                  minHeight: target,
                  justifyContent: 'center',
                  paddingHorizontal: 6,
                },
                hasTwoRows && isCurrent && { backgroundColor: colors.selected },
              ]}
            >
              {!hasTwoRows && <Icon icon={icon} size={22} color={color} />}
              <Text
                variant="small"
                weight={isCurrent ? 600 : 500}
                color={color}
                maxFontSizeMultiplier={hasTwoRows ? BAR_TEXT_GROWTH : ONE_ROW_GROWTH}
                center
                style={{ maxWidth: '100%' }}
              >
                {t(title)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </View>
  );
}
