import { settingsOf } from '@paraph/domain/rules/settingsOf';
import { inSigningOrder } from '@paraph/domain/rules/signingOrder';
import type { DocumentDetail } from '@paraph/domain/schemas/documents';
import type {
  Template,
  TemplateContent,
} from '@paraph/domain/schemas/templates';
import type { ZodType } from 'zod';

import { newId } from '../../utils/newId';
import type {
  DraftContent,
  DraftSource,
  LocalDraft,
  LocalRecipient,
  ServerVersion,
} from './types';

export function urlOf({
  id,
  purpose,
}: Pick<LocalDraft, 'id' | 'purpose'>): string {
  return purpose === 'template' ? `/templates/${id}` : `/documents/${id}`;
}

/** Whether two values are equal once tidied, as the server tidies them. */
export function isSameBy(schema: ZodType, a: unknown, b: unknown): boolean {
  return (
    JSON.stringify(schema.safeParse(a).data) ===
    JSON.stringify(schema.safeParse(b).data)
  );
}

export function newRecipient(details: Partial<LocalRecipient>): LocalRecipient {
  return {
    id: newId(),
    name: '',
    email: '',
    phone: null,
    role: 'signer',
    order: 1,
    authType: 'none',
    hasAccessCode: false,
    colourIndex: 0,
    ...details,
  };
}

/** A file that came from the server stands as one source. */
export function sourcesOf({
  fileId,
  title: name,
  pages,
}: DraftContent): DraftSource[] {
  if (fileId === null) {
    return [];
  }
  return [
    {
      id: fileId,
      kind: 'file',
      name,
      parts: [],
      upload: {
        id: fileId,
        name,
        pages,
        status: 'ready',
        error: null,
        warnings: [],
      },
      refusal: null,
    },
  ];
}

export function fromDocument(document: DocumentDetail): ServerVersion {
  return {
    ...settingsOf(document),
    fileId: document.fileId,
    pages: document.pages,
    templateId: document.templateId,
    updatedAt: document.updatedAt,
    recipients: inSigningOrder(document.recipients).map(
      ({ state, declineReason, completedAt, problem, ...recipient }) =>
        recipient,
    ),
    fields: document.fields.map(({ value, ...field }) => ({
      ...field,
      value: typeof value === 'string' ? value : null,
    })),
  };
}

export function fromTemplate(template: Template): ServerVersion {
  const recipients = template.roles.map((role, colourIndex) =>
    newRecipient({ ...role, colourIndex }),
  );
  return {
    ...settingsOf(template),
    fileId: template.fileId,
    pages: template.pages,
    templateId: null,
    updatedAt: template.updatedAt,
    recipients: inSigningOrder(recipients),
    fields: template.fields.map(({ roleIndex, ...field }) => ({
      ...field,
      recipientId:
        roleIndex === null ? null : (recipients[roleIndex]?.id ?? null),
    })),
  };
}

/** Null while the draft lacks what every template has. */
export function toTemplate(draft: DraftContent): TemplateContent | null {
  const { fileId, recipients } = draft;
  if (fileId === null || recipients.length === 0 || !draft.title.trim()) {
    return null;
  }
  return {
    ...settingsOf(draft),
    fileId,
    roles: recipients.map(({ name, role, order }) => ({ name, role, order })),
    fields: draft.fields.map(({ recipientId, ...field }) => ({
      ...field,
      roleIndex:
        recipientId === null
          ? null
          : recipients.findIndex(({ id }) => id === recipientId),
    })),
  };
}
