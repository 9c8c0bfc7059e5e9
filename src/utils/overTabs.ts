import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { Destination } from '../routes/links';

/** An action that leaves the tabs as they are, with only `routes` over them. */
export function overTabs(
  ...routes: Destination[]
): (state: NavigationState) => NavigationAction {
  return state =>
    CommonActions.reset({
      ...state,
      index: routes.length,
      routes: [...state.routes.slice(0, 1), ...routes],
    });
}
