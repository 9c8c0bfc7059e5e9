import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { StackParams } from '../routes/types';

export type StackRoute = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

/** An action that leaves the tabs as they are, with only `routes` over them. */
export function overTabs(
  ...routes: StackRoute[]
): (state: NavigationState) => NavigationAction {
  return state =>
    CommonActions.reset({
      ...state,
      index: routes.length,
      routes: [...state.routes.slice(0, 1), ...routes],
    });
}
