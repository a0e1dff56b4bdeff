import { useLingui } from '@lingui/react/macro';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type NavigatorScreenParams,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useLayout, useTheme } from '../design';
import { SheetsProvider } from '../design/sheets';
import { APP_NAME } from './app-mark';
import { OUTLINE } from './outline';
import { type PageName, PAGES } from './pages';
import { SectionStack } from './section-stack';
import { Sidebar } from './sidebar';
import { TabBar } from './tab-bar';
import { type Go, GoContext } from './use-go';
import { useKeys } from './use-keys';
import { useScreenView } from './use-screen-view';

type Sections = Record<string, NavigatorScreenParams<ParamListBase> | undefined>;

const Tabs = createBottomTabNavigator<Sections>();

const LINKING: LinkingOptions<Sections> = {
  prefixes: [],
  config: {
    screens: Object.fromEntries(
      OUTLINE.map(({ section, pages }) => [
        section,
        { screens: Object.fromEntries(pages.map((page) => [page, PAGES[page].path])) },
      ]),
    ),
  },
};

export function Navigation() {
  const { t } = useLingui();
  const { scheme, page: background } = useTheme();
  const { isWide, direction } = useLayout();
  const root = useNavigationContainerRef<Sections>();
  const [current, setCurrent] = useState<PageName>();
  const noteCurrent = () => setCurrent(pageNamed(root.getCurrentRoute()?.name));
  useScreenView(current);

  const go = useCallback<Go>(
    (page, params) => {
      const { section, isListed } = PAGES[page];
      // A detail page gets its section's first page under it, to go back to.
      root.navigate(section, { screen: page, params, pop: true, initial: isListed });
    },
    [root],
  );

  useKeys(({ key, command, alt }) => {
    const target = (command || alt) && OUTLINE.find((_, index) => key === String(index + 1));
    if (target) root.navigate(target.section);
    return Boolean(target);
  });

  return (
    <NavigationContainer
      ref={root}
      linking={LINKING}
      direction={direction}
      theme={{ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background } }}
      documentTitle={{ formatter: () => (current ? `${t(PAGES[current].title)} – ${APP_NAME}` : APP_NAME) }}
      onReady={noteCurrent}
      onStateChange={noteCurrent}
    >
      <GoContext value={go}>
        <SheetsProvider>
          <Tabs.Navigator
            backBehavior="fullHistory"
            screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
            tabBar={(bar) => (isWide ? <Sidebar current={current} /> : <TabBar {...bar} />)}
          >
            {OUTLINE.map((entry) => (
              <Tabs.Screen key={entry.section} name={entry.section}>
                {() => <SectionStack {...entry} />}
              </Tabs.Screen>
            ))}
          </Tabs.Navigator>
        </SheetsProvider>
      </GoContext>
    </NavigationContainer>
  );
}

/** A section whose stack has no state yet is on its first page. */
function pageNamed(route: string | undefined) {
  return OUTLINE.flatMap(({ pages }) => pages).find(
    (page) => page === route || PAGES[page].section === route,
  );
}
