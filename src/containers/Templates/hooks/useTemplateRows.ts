import type { TemplateSummary } from '@paraph/domain/schemas/templates';
import { shallowEqual } from 'react-redux';

import type { Pages } from '../../../components/PagedList';
import {
  selectDeletedIds,
  selectUnsyncedTemplates,
} from '../../../reducers/drafts/selectors';
import type { LocalDraft } from '../../../reducers/drafts/types';
import { useAppSelector } from '../../../reducers/hooks';
import { itemsOf } from '../../../reducers/paging';
import { useTemplatesInfiniteQuery } from '../../../reducers/templatesApi';

export type TemplateRow = Pick<
  TemplateSummary,
  'id' | 'title' | 'roles' | 'pageCount'
>;

interface TemplateRows {
  pages: Pages;
  /** Undefined until there is something to show. */
  rows: TemplateRow[] | undefined;
}

function toRow({ id, title, recipients, pages }: LocalDraft): TemplateRow {
  return { id, title, roles: recipients, pageCount: pages.length };
}

export function isUsable({ roles, pageCount }: TemplateRow): boolean {
  return roles.length > 0 && pageCount > 0;
}

/** The server's templates, with what has happened on this phone since. */
export function useTemplateRows(): TemplateRows {
  const pages = useTemplatesInfiniteQuery();
  const unsynced = useAppSelector(selectUnsyncedTemplates, shallowEqual);
  const deletedIds = useAppSelector(selectDeletedIds, shallowEqual);

  if (!pages.data && unsynced.length === 0) {
    return { pages, rows: undefined };
  }
  const outdated = new Set([...deletedIds, ...unsynced.map(({ id }) => id)]);
  const saved = pages.data ? itemsOf(pages.data) : [];
  return {
    pages,
    rows: [
      ...unsynced.map(toRow),
      ...saved.filter(({ id }) => !outdated.has(id)),
    ],
  };
}
