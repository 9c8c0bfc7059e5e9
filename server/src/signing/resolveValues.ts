import type { FieldValue } from '@paraph/domain/schemas/documents';
import type { Signature } from '@paraph/domain/schemas/signatures';
import type { Finish } from '@paraph/domain/schemas/signing';

import type { Db } from '../platform/database/database';
import { Refusal } from '../platform/refusal';

export function invalidValue(fieldId: string, message: string): Refusal {
  return new Refusal(400, 'invalid_value', message, { fieldId });
}

/** A link or a guest's session has no account, and so no saved signatures. */
async function loadSavedSignatures(
  db: Db,
  userId: string | null,
  values: Finish['values'],
): Promise<Map<string, Signature>> {
  const ids = values.flatMap(({ value }) =>
    typeof value !== 'string' && value.kind === 'saved' ? value.id : [],
  );
  if (userId === null || ids.length === 0) {
    return new Map();
  }
  const rows = await db
    .selectFrom('savedSignatures')
    .select(['id', 'signature'])
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map(({ id, signature }) => [id, signature]));
}

/**
 * Values by field id, with each pointer replaced by the signature itself.
 * Fields that hold equal signatures share one object.
 */
export async function resolveValues(
  db: Db,
  userId: string | null,
  values: Finish['values'],
): Promise<Map<string, FieldValue>> {
  const saved = await loadSavedSignatures(db, userId, values);
  const resolved = new Map<string, FieldValue>();
  const distinct = new Map<string, Signature>();
  const sameAs = new Map<string, string>();

  for (const { fieldId, value } of values) {
    if (resolved.has(fieldId) || sameAs.has(fieldId)) {
      throw invalidValue(fieldId, 'A field was given two values.');
    }
    if (typeof value === 'string') {
      resolved.set(fieldId, value);
    } else if (value.kind === 'same') {
      sameAs.set(fieldId, value.fieldId);
    } else if (value.kind === 'saved') {
      const signature = saved.get(value.id);
      if (!signature) {
        throw invalidValue(
          fieldId,
          'That saved signature could not be found. Draw or type a new one.',
        );
      }
      resolved.set(fieldId, signature);
    } else {
      const key = JSON.stringify(value);
      const signature = distinct.get(key) ?? value;
      distinct.set(key, signature);
      resolved.set(fieldId, signature);
    }
  }

  for (const [fieldId, sourceId] of sameAs) {
    const signature = resolved.get(sourceId);
    if (typeof signature !== 'object') {
      throw invalidValue(
        fieldId,
        'A field repeats a signature that was not given.',
      );
    }
    resolved.set(fieldId, signature);
  }
  return resolved;
}
