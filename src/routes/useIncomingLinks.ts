import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '../components/toast';
import { useDevice } from '../core/device/DeviceContext';
import { useAppStore } from '../hooks/useAppStore';
import { i18n } from '../i18n';
import { selectUserId } from '../reducers/sessionSlice';
import { type Destination, destinationOf, startsASession } from './links';

/**
 * Follows mailed links. One whose screen is out of reach waits, until its
 * owner has signed in or a guest has handed the phone back.
 */
export function useIncomingLinks(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const { incoming } = useDevice();
  const store = useAppStore();

  useEffect(() => {
    let waiting: Destination | null = null;

    function follow(): void {
      const destination = waiting;
      if (!destination || !navigation.isReady()) {
        return;
      }
      if (navigation.getRootState()?.routeNames.includes(destination.name)) {
        waiting = null;
        navigation.dispatch(
          StackActions.push(destination.name, destination.params),
        );
      } else if (
        startsASession(destination) &&
        selectUserId(store.getState())
      ) {
        waiting = null;
        showToast(i18n.t('auth:alreadySignedIn'), 'info');
      }
    }

    const stops = [
      navigation.addListener('ready', follow),
      navigation.addListener('state', follow),
      incoming.onLink(url => {
        waiting = destinationOf(url);
        follow();
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [incoming, navigation, store]);
}
