import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, Pressable, RADIUS, Row, Text, useTheme } from '../design';
import { useArrowKeys } from '../design/use-arrow-keys';
import { OUTLINE } from './outline';
import { useGo } from './use-go';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const arrowKeys = useArrowKeys(OUTLINE.length);
  const go = useGo();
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
      <Row role="tablist" align="stretch">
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
              style={{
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
              }}
            >
              <Icon icon={icon} size={22} color={color} />
              <Text
                variant="small"
                weight={isCurrent ? 600 : 500}
                color={color}
                maxFontSizeMultiplier={1.2}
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
