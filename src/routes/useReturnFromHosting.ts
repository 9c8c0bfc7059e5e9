import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { selectGuest } from '../reducers/sessionSlice';

/** Once the host has unlocked, shows them the document that the guest had. */
export function useReturnFromHosting(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const store = useAppStore();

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
