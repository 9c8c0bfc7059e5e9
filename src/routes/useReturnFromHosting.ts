import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectGuest } from '../reducers/sessionSlice';
import type { RootState } from '../reducers/types';

/** Once the host has unlocked, shows them the document that the guest had. */
export function useReturnFromHosting(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const store = useStore<RootState>();

  useEffect(() => {
    let hostedId: string | undefined;

    function onScreensChanged(): void {
      const documentId = hostedId;
      hostedId = selectGuest(store.getState())?.documentId;
      if (
        documentId &&
        !hostedId &&
        navigation.getRootState()?.routeNames.includes('DocumentDetail')
      ) {
        navigation.navigate('DocumentDetail', { documentId });
      }
    }

    const stops = [
      navigation.addListener('ready', onScreensChanged),
      navigation.addListener('state', onScreensChanged),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation, store]);
}
