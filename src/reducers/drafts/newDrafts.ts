import { DEFAULT_EXPIRY_DAYS, EXPIRING_SOON_DAYS } from '@paraph/domain/limits';
import { settingsOf } from '@paraph/domain/rules/settingsOf';

import { newId } from '../../utils/newId';
import type {
  DraftContent,
  DraftPurpose,
  LocalDraft,
  ServerVersion,
} from './types';
import { sourcesOf } from './wireFormats';

const BLANK_CONTENT: DraftContent = {
  title: '',
  message: '',
  enforceOrder: false,
  expiresInDays: DEFAULT_EXPIRY_DAYS,
  alertDaysBefore: EXPIRING_SOON_DAYS,
  reminderEveryDays: null,
  fileId: null,
  pages: [],
  templateId: null,
  recipients: [],
  fields: [],
};

/** A draft that the server has yet to see. */
export function newDraft(
  purpose: DraftPurpose,
  start: Partial<DraftContent & Pick<LocalDraft, 'id' | 'sources'>>,
): LocalDraft {
  const content = { ...BLANK_CONTENT, ...start };
  const now = new Date().toISOString();
  return {
    id: newId(),
    sources: sourcesOf(content),
    ...content,
    purpose,
    mergeError: null,
    createdAt: now,
    updatedAt: now,
    baseUpdatedAt: null,
    hasUnsavedEdits: true,
    isDeleted: false,
    problem: null,
    conflictCopyId: null,
  };
}

export function fetchedDraft(
  id: string,
  purpose: DraftPurpose,
  version: ServerVersion,
): LocalDraft {
  return {
    ...newDraft(purpose, { ...version, id }),
    updatedAt: version.updatedAt,
    baseUpdatedAt: version.updatedAt,
    hasUnsavedEdits: false,
  };
}

/** The same content for another document. Access codes stay behind. */
export function copyContent(content: DraftContent): DraftContent {
  return {
    ...settingsOf(content),
    fileId: content.fileId,
    pages: content.pages,
    templateId: content.templateId,
    recipients: content.recipients.map(recipient => ({
      ...recipient,
      hasAccessCode: false,
    })),
    fields: content.fields,
  };
}
