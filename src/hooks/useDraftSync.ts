import { useEffect, useRef } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { showToast } from '../components/toast';
import { i18n } from '../i18n';
import { resumeSync, runDraftQueue } from '../reducers/drafts/draftQueue';
import { keepDraftsStored } from '../reducers/drafts/draftStorage';
import { selectDraftsWithNews } from '../reducers/drafts/selectors';
import { useAppSelector } from '../reducers/hooks';
import { selectGuest } from '../reducers/sessionSlice';
import { useAppStore } from './useAppStore';
import { useIsOnline } from './useIsOnline';
import { useOnForeground } from './useOnForeground';
import { useUser } from './useUser';

/** The queue works behind any screen, so its news comes as toasts. */
function useSyncNews(): void {
  const { t } = useTranslation('drafts');
  const drafts = useAppSelector(selectDraftsWithNews, shallowEqual);
  const arrangingId = useAppSelector(state => state.drafts.arrangingId);
  const guest = useAppSelector(selectGuest);
  const toldIds = useRef<string[]>([]);

  useEffect(() => {
    if (guest) {
      return;
    }
    const news = drafts.find(
      ({ id }) => !toldIds.current.includes(id) && id !== arrangingId,
    );
    toldIds.current = drafts.map(({ id }) => id);
    if (news) {
      const title = news.title || t('untitled');
      if (news.conflictCopyId) {
        showToast(t('news.conflict', { title }), 'info');
      } else {
        showToast(t('news.failed', { title }), 'danger');
      }
    }
  }, [arrangingId, drafts, guest, t]);
}

/** Loads, stores and syncs the account's drafts. Mount it once. */
export function useDraftSync(): void {
  const store = useAppStore();
  const userId = useUser().id;
  const isOnline = useIsOnline();
  const { showBoundary } = useErrorBoundary();
  useSyncNews();

  useEffect(() => {
    const session = new AbortController();
    keepDraftsStored(store, {
      userId,
      signal: session.signal,
      onWriteFailed: () => showToast(i18n.t('drafts:storageFailed'), 'danger'),
    }).catch(showBoundary);
    runDraftQueue(store, session.signal);
    return () => session.abort();
  }, [showBoundary, store, userId]);

  useEffect(() => {
    if (isOnline) {
      store.dispatch(resumeSync());
    }
  }, [isOnline, store]);

  useOnForeground(() => store.dispatch(resumeSync()));
}
