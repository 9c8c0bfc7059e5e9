import type { StackParams } from './types';

// Gives `useNavigation()` the app's routes, as React Navigation's docs advise.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
