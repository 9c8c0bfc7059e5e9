import type { Field, FieldValue } from '@paraph/domain/schemas/documents';
import type { PageSize } from '@paraph/domain/schemas/files';
import { sql } from 'kysely';

import type { Db } from '../platform/database/database';
import type {
  Answers,
  DocumentRow,
} from '../platform/database/tables/documents';
import { notFound } from '../platform/refusal';

export interface DocumentContent {
  pages: PageSize[];
  fields: Field[];
}

function valuesByField(
  allAnswers: Answers[],
): Map<string, FieldValue | undefined> {
  return new Map(
    allAnswers.flatMap(({ signatures, byField }) =>
      Object.entries(byField).map(([fieldId, answer]) => [
        fieldId,
        typeof answer === 'number' ? signatures[answer] : answer,
      ]),
    ),
  );
}

/** The pages, and the fields with all that has been filled in so far. */
export async function loadContent(
  db: Db,
  document: Pick<DocumentRow, 'id' | 'fileId'>,
): Promise<DocumentContent> {
  const { fields, pages, answers } = await db
    .selectFrom('documentFields')
    .leftJoin('files', join => join.on('files.id', '=', document.fileId))
    .select([
      'fields',
      'files.pages',
      sql<Answers[] | null>`(
        select json_agg(json_build_object('signatures', signatures, 'byField', by_field))
        from answers where document_id = ${document.id}
      )`.as('answers'),
    ])
    .where('documentId', '=', document.id)
    .executeTakeFirstOrThrow(() => notFound('document'));

  const values = valuesByField(answers ?? []);
  return {
    pages: pages ?? [],
    fields: fields.map(field => ({
      ...field,
      value: values.get(field.id) ?? field.value,
    })),
  };
}
