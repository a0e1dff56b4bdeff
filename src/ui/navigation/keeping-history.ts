import type { ParamListBase, Router, StackNavigationState, NavigationAction } from '@react-navigation/native';

/**
 * A stack returns to an open page by dropping the pages above it, which Back would then skip. This brings the
 * page to the front instead, as it was left, and puts a copy of its address in its old place.
 */
export function keepingHistory<
  State extends StackNavigationState<ParamListBase>,
  Action extends NavigationAction,
>(stack: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = stack.getStateForAction(state, action, options);
      if (action.type !== 'NAVIGATE' || next?.stale !== false || next.index >= state.index) return next;
      const page = next.routes[next.index];
      const earlier = state.routes.map((route) =>
        route.key === page.key ? { ...route, key: `${route.key}-${state.index}` } : route,
      );
      return { ...next, index: earlier.length, routes: [...earlier, page] };
    },
  };
}
