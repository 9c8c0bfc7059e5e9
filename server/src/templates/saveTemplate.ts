import { describeField } from '@paraph/domain/rules/fieldValues';
import type {
  Template,
  TemplateContent,
  TemplateField,
} from '@paraph/domain/schemas/templates';

import { findOwnReadyFile } from '../files/readyFile';
import { notFound, Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';

/** Documents copy what they take from a template, so this changes none of them. */
export async function saveTemplate(
  { db, clock }: Services,
  ownerId: string,
  id: string,
  content: TemplateContent,
): Promise<Template> {
  const file = await findOwnReadyFile(db, ownerId, content.fileId);
  if (!file) {
    throw notFound('file');
  }
  const pageCount = file.pages.length;
  assertFieldsBelong(content, pageCount);

  const fields = content.fields.map(withoutAnswer);
  const updatedAt = clock.now();
  const row = {
    ...content,
    roles: JSON.stringify(content.roles),
    fields: JSON.stringify(fields),
    pageCount,
    updatedAt,
  };
  await db
    .insertInto('templates')
    .values({ ...row, id, ownerId })
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet(row)
        .where('templates.ownerId', '=', ownerId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('template'));

  return {
    ...content,
    id,
    fields,
    pageCount,
    pages: file.pages,
    updatedAt: updatedAt.toISOString(),
  };
}

/** Only the sender's own text is kept. What a person filled in is theirs. */
function withoutAnswer(field: TemplateField): TemplateField {
  return field.roleIndex === null ? field : { ...field, value: null };
}

function assertFieldsBelong(
  { fields, roles }: TemplateContent,
  pageCount: number,
): void {
  const ids = new Set<string>();
  for (const field of fields) {
    if (field.page > pageCount) {
      throw invalid(field, 'is past the end of the file.');
    }
    if (field.roleIndex !== null && !roles[field.roleIndex]) {
      throw invalid(
        field,
        'belongs to a role that the template does not have.',
      );
    }
    if (ids.has(field.id)) {
      throw invalid(field, 'has the same id as another field.');
    }
    ids.add(field.id);
  }
}

function invalid(field: TemplateField, fault: string): Refusal {
  return new Refusal(
    400,
    'invalid_template',
    `The ${describeField(field)} ${fault}`,
    {
      fieldId: field.id,
    },
  );
}
