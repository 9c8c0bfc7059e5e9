import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '../components/toast';
import { useDevice } from '../core/device/DeviceContext';
import type { LocalFile } from '../core/device/types';
import { i18n } from '../i18n';
import { startDraft } from '../reducers/drafts/draftEdits';
import { fileSource, titleFrom } from '../reducers/drafts/sources';
import { useAppDispatch } from '../reducers/hooks';

function onUnreadable(): void {
  showToast(i18n.t('newDocument:trouble.unreadable.title'), 'danger');
}

/** "Open in Paraph": a file from another app starts a draft. */
export function useIncomingFiles(): void {
  const { incoming } = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    function onFile(file: LocalFile): void {
      const purpose = 'document';
      const source = fileSource(file);
      const draftId = dispatch(
        startDraft(purpose, { sources: [source], title: titleFrom(source) }),
      );
      navigation.dispatch(
        StackActions.push('NewDocument', { purpose, draftId }),
      );
    }
    return incoming.onFile(onFile, onUnreadable);
  }, [dispatch, incoming, navigation]);
}
