import type { AuditAction } from '@paraph/domain/schemas/audit';
import type { DocumentStatus } from '@paraph/domain/schemas/documents';
import type { DraftField } from '@paraph/domain/schemas/fields';
import type {
  AuthType,
  Recipient,
  RecipientRole,
  RecipientState,
} from '@paraph/domain/schemas/recipients';
import type { Signature } from '@paraph/domain/schemas/signatures';
import type { Generated, JSONColumnType } from 'kysely';

export interface DocumentRow {
  id: string;
  /** Null once the sender's account has been deleted. */
  ownerId: string | null;
  /** The sender's team at the time of Send. */
  teamId: string | null;
  senderName: string;
  senderEmail: string;
  title: string;
  message: string;
  status: DocumentStatus;
  finalising: boolean;
  sealFailing: boolean;
  enforceOrder: boolean;
  expiresInDays: number;
  alertDaysBefore: number;
  reminderEveryDays: number | null;
  fileId: string | null;
  pageCount: number;
  templateId: string | null;
  finalFileKey: string | null;
  finalSha256: string | null;
  eventCount: number;
  /** The hash of the latest audit event. */
  auditHead: string | null;
  createdAt: Date;
  updatedAt: Date;
  sentAt: Date | null;
  expiresAt: Date | null;
  completedAt: Date | null;
  /** The last reminder that a person sent. */
  lastRemindedAt: Date | null;
  nextReminderAt: Date | null;
  /** Null once the alert has gone out. */
  expiryAlertAt: Date | null;
}

/** Fields are always read and written together, so they share one row. */
interface DocumentFieldsTable {
  documentId: string;
  fields: JSONColumnType<DraftField[]>;
}

/** The latest save of a draft by one device, and what became of it. */
export interface DraftSaveRow {
  documentId: string;
  /** Empty for a caller that names no device. */
  deviceId: string;
  fingerprint: string;
  /** The time that the device gave, which may be ahead of the server's. */
  editedAt: Date;
  won: boolean;
  /** The draft's `updatedAt` in the reply. */
  repliedVersion: Date;
  conflictCopyId: string | null;
}

interface DeletedDraftRow {
  id: string;
  ownerId: string;
  deletedAt: Date;
}

/** Clients make recipient ids, so an id means something only in its document. */
export interface RecipientRow {
  documentId: string;
  id: string;
  /** The place in the sender's list, from 0. */
  position: number;
  name: string;
  email: string;
  phone: string | null;
  role: RecipientRole;
  order: number;
  colourIndex: number;
  authType: AuthType;
  accessCodeHash: string | null;
  state: RecipientState;
  /** What the sender should look into. Getting in or reassigning clears it. */
  problem: Recipient['problem'];
  declineReason: string | null;
  /** Raising it voids the recipient's link and signing sessions. */
  linkVersion: number;
  wrongAccessCodes: number;
  lockedUntil: Date | null;
  sentAt: Date | null;
  viewedAt: Date | null;
  consentedAt: Date | null;
  disclosureVersion: string | null;
  /** When they signed, approved or declined. */
  completedAt: Date | null;
  /** The zone in which their date fields were written. */
  timeZone: string | null;
  // Where they last viewed, consented or finished from.
  ip: string | null;
  device: string | null;
}

/** What one signer filled in. Written once, at Finish. */
export interface Answers {
  /** Each distinct signature and set of initials, once. */
  signatures: Signature[];
  /** By field id: the text, or an index into `signatures`. */
  byField: Record<string, string | number>;
}

interface AnswersTable {
  documentId: string;
  recipientId: string;
  signatures: JSONColumnType<Answers['signatures']>;
  byField: JSONColumnType<Answers['byField']>;
}

/** A recipient's latest one-time code. */
export interface SigningCodeRow {
  documentId: string;
  recipientId: string;
  requestId: string;
  requestedAt: Date;
  /** Counted for the UTC day of `requestedAt`. */
  requestsToday: number;
  /** Null until the job that sends the code has made it. */
  codeHash: string | null;
  expiresAt: Date;
  attempts: number;
}

export interface AuditEventRow {
  documentId: string;
  /** The place in the document's chain, from 1. */
  position: number;
  id: string;
  action: AuditAction;
  actor: string;
  /** Null where Paraph itself acted. */
  actorEmail: string | null;
  recipientId: string | null;
  ip: string | null;
  device: string | null;
  detail: string;
  at: Date;
  /** SHA-256, in hex, of this event and the hash of the one before. */
  hash: string;
}

interface NotificationsTable {
  id: string;
  position: Generated<number>;
  userId: string;
  documentId: string;
  text: string;
  read: boolean;
  at: Date;
}

export interface DocumentTables {
  documents: DocumentRow;
  documentFields: DocumentFieldsTable;
  draftSaves: DraftSaveRow;
  deletedDrafts: DeletedDraftRow;
  recipients: RecipientRow;
  answers: AnswersTable;
  signingCodes: SigningCodeRow;
  auditEvents: AuditEventRow;
  notifications: NotificationsTable;
}
