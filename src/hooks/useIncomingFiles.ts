import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '../core/device/DeviceContext';
import { startDraft } from '../reducers/drafts/draftEdits';
import { fileSource, titleFrom } from '../reducers/drafts/sources';
import { useAppDispatch } from '../reducers/hooks';

/** "Open in Paraph": a file from another app starts a draft. */
export function useIncomingFiles(): void {
  const { incoming } = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(
    () =>
      incoming.onFile(file => {
        const purpose = 'document';
        const source = fileSource(file);
        const draftId = dispatch(
          startDraft(purpose, { sources: [source], title: titleFrom(source) }),
        );
        navigation.dispatch(
          StackActions.push('NewDocument', { purpose, draftId }),
        );
      }),
    [dispatch, incoming, navigation],
  );
}
