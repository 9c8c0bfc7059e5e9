import { MAX_TITLE_LENGTH } from '@paraph/domain/limits';
import {
  type Template,
  type TemplateContent,
  templateContentSchema,
} from '@paraph/domain/schemas/templates';

import { i18n } from '../../i18n';
import type { AppThunk } from '../types';
import { startDraft } from './draftEdits';
import { draftActions } from './draftsSlice';
import { draftsWritten } from './draftStorage';
import { refusalIn } from './refusals';
import type { LocalDraft } from './types';
import { fromTemplate, isSameBy, urlOf } from './wireFormats';

/**
 * The server overwrites a template without a question. So if another device
 * has changed it meanwhile, that version first becomes a template of its own.
 */
export function keepOtherVersion(
  draft: LocalDraft,
  content: TemplateContent,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { http }) => {
    if (draft.baseUpdatedAt === null) {
      return;
    }
    const stored = await http
      .request<Template>({ url: urlOf(draft) })
      .catch(refusalIn);
    const wasDeleted = 'code' in stored;
    if (
      wasDeleted ||
      stored.updatedAt === draft.baseUpdatedAt ||
      isSameBy(templateContentSchema, stored, content)
    ) {
      return;
    }

    const title = i18n
      .t('drafts:conflict.copyTitle', { title: stored.title })
      .slice(0, MAX_TITLE_LENGTH);
    const copyId = dispatch(
      startDraft('template', { ...fromTemplate(stored), title }),
    );
    dispatch(
      draftActions.otherVersionKept({
        draftId: draft.id,
        copyId,
        savedAt: stored.updatedAt,
      }),
    );
    await draftsWritten();
  };
}
