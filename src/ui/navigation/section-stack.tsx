import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../crash-boundary';
import { Screen, Segmented, useLayout } from '../design';
import { PageFrameContext } from '../design/screen';
import { usePlatform } from '../platform';
import { AsleepOutOfSight } from './asleep-out-of-sight';
import { Dock } from './dock';
import { keepingHistory } from './keeping-history';
import type { OUTLINE } from './outline';
import { type PageName, PAGES } from './pages';
import { useGo } from './use-go';
import { Visit } from './visit';

const Stack = createNativeStackNavigator<Record<PageName, undefined>>();

export function SectionStack({ title, pages, listed }: (typeof OUTLINE)[number]) {
  const { t } = useLingui();
  const { isWide, direction, reducesMotion } = useLayout();
  const { left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const go = useGo();
  const { hasHistory } = usePlatform();
  const options = listed.map((page) => ({ value: page, label: t(PAGES[page].title) }));
  const [start, end] = direction === 'rtl' ? [right, left] : [left, right];

  return (
    // A browser would let the keyboard reach a section that merely lies behind the current one.
    // `display` would also take a phone's native stack out of its window.
    <View
      style={{
        flex: 1,
        visibility: isFocused ? 'visible' : 'hidden',
        paddingStart: isWide ? 0 : start,
        paddingEnd: end,
      }}
    >
      <Stack.Navigator
        UNSTABLE_router={hasHistory ? keepingHistory : undefined}
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: PAGES[route.name].isListed || reducesMotion ? 'none' : 'default',
          gestureEnabled: !PAGES[route.name].isListed,
        })}
        screenLayout={({ route, navigation, children }) => {
          const page = PAGES[route.name];
          const switcher =
            !isWide && page.isListed && listed.length > 1 ? (
              <Segmented tabs label={t(title)} options={options} value={route.name} onChange={go} />
            ) : undefined;
          const onPress = () =>
            navigation.getState().index > 0 ? navigation.pop() : navigation.replace(listed[0]);
          const back = page.isListed ? undefined : { label: t`Back`, onPress };
          return (
            <PageFrameContext value={{ title: t(page.title), switcher, back }}>
              <Visit title={t(page.title)}>
                <CrashBoundary frame={Screen}>
                  <AsleepOutOfSight isSectionShown={isFocused}>{children}</AsleepOutOfSight>
                </CrashBoundary>
              </Visit>
            </PageFrameContext>
          );
        }}
      >
        {pages.map((page) => (
          <Stack.Screen key={page} name={page} component={PAGES[page].screen} />
        ))}
      </Stack.Navigator>
      {isFocused && <Dock />}
    </View>
  );
}
