import { pagePdfUrl } from '../components/pages/pageSource';
import { usePagePrefetch } from '../components/pages/usePagePrefetch';
import { type DraftHandle, useDraft } from './useDraft';

/** Also caches the pages, so that the editor works if the network goes next. */
export function useDraftWithPages(draftId: string): DraftHandle {
  const handle = useDraft(draftId);
  usePagePrefetch(pagePdfUrl, {
    basePath: `/files/${handle.draft?.fileId}`,
    pageCount: handle.draft?.pages.length ?? 0,
    from: 1,
  });
  return handle;
}
