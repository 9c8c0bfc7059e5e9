import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '../core/device/DeviceContext';

/** A tap on a notification opens its document. */
export function useNotificationPresses(): void {
  const { push } = useDevice();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.onPress(documentId =>
        navigation.dispatch(
          StackActions.push('DocumentDetail', { documentId }),
        ),
      ),
    [push, navigation],
  );
}
