import type { RequestSettings } from '@paraph/domain/schemas/drafts';
import type { DraftField } from '@paraph/domain/schemas/fields';
import type { PageSize, UploadedFile } from '@paraph/domain/schemas/files';
import type { DraftRecipient } from '@paraph/domain/schemas/recipients';

import type { LocalFile } from '../../core/device/types';

export type DraftPurpose = 'document' | 'template';

/** In a template this is a role: `name` is its placeholder, like "Tenant". */
export interface LocalRecipient extends Omit<DraftRecipient, 'accessCode'> {
  colourIndex: number;
  /** The code itself waits in the keychain, or is already on the server. */
  hasAccessCode: boolean;
}

export interface PickedPart extends LocalFile {
  /** Clockwise quarter turns. */
  turns: number;
}

/** One of the files that a document is merged from. */
export interface DraftSource {
  id: string;
  kind: 'file' | 'photos';
  name: string;
  /** The picked file, or its photos. Empty once it is safe on the server. */
  parts: PickedPart[];
  upload: UploadedFile | null;
  /** Why the server would not take the upload. */
  refusal: string | null;
}

/** What the server keeps of a draft. */
export interface DraftContent extends RequestSettings {
  /** Null, with no pages, until the sources are uploaded and merged. */
  fileId: string | null;
  pages: PageSize[];
  templateId: string | null;
  recipients: LocalRecipient[];
  fields: DraftField[];
}

export interface DraftProblem {
  /** `sent` and `deleted` say what became of the document meanwhile. */
  kind: 'refused' | 'sent' | 'deleted';
  message: string;
}

export interface LocalDraft extends DraftContent {
  /** Also the id of the document or template on the server. */
  id: string;
  purpose: DraftPurpose;
  sources: DraftSource[];
  mergeError: string | null;
  createdAt: string;
  updatedAt: string;
  /** The server's version that the edits were made from, if it has one. */
  baseUpdatedAt: string | null;
  hasUnsavedEdits: boolean;
  /** Deleted on the phone, which the server has yet to hear. */
  isDeleted: boolean;
  problem: DraftProblem | null;
  /** The copy made when two devices edited apart, until the user has seen it. */
  conflictCopyId: string | null;
}

export type DraftPatch = Partial<
  RequestSettings & Pick<LocalDraft, 'recipients' | 'fields' | 'sources'>
>;

export interface ServerVersion extends DraftContent {
  updatedAt: string;
}

/** `failed` waits for the user; `pending` waits only for the queue. */
export type SyncState = 'synced' | 'pending' | 'failed';

export interface DraftsState {
  /** Whose drafts these are. Null until they are read from storage. */
  accountId: string | null;
  deviceId: string;
  byId: Record<string, LocalDraft>;
  /** 0 to 1 for each source that is on its way up. */
  uploadProgress: Record<string, number>;
  /** The draft whose files and photos the user is arranging right now. */
  arrangingId: string | null;
  /** Why the queue's last try at a draft got no answer. It will try again. */
  stalls: Record<string, string>;
}
