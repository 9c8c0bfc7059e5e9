import type { Field } from '../schemas/documents';
import type { PageSize } from '../schemas/files';
import { FIELD_TEXT } from './fieldText';
import type { Walkthrough, WalkthroughAction } from './walkthrough';
import { isFilled, signatureKindOf } from './walkthroughSelectors';

/**
 * What a tap on a field means: tick it, sign it, or go to it. Null where the
 * pad has to open, because no signature has been adopted yet.
 */
export function actionForPress(
  walk: Walkthrough,
  field: Field,
): WalkthroughAction | null {
  const fieldId = field.id;
  const kind = signatureKindOf(field);

  if (field.type === 'checkbox') {
    return { type: 'answer', fieldId, value: String(!isFilled(walk, field)) };
  }
  if (!kind || isFilled(walk, field)) {
    return { type: 'visit', fieldId };
  }
  return walk.entries.adopted[kind] ? { type: 'sign', fieldId } : null;
}

const TWO_LINES = 2 * FIELD_TEXT.maxSize * FIELD_TEXT.lineHeight;

/** Whether the return key starts a new line in a field, or moves on from it. */
export function takesSeveralLines(
  field: Field,
  page: PageSize | undefined,
): boolean {
  return field.type === 'text' && field.h * (page?.height ?? 0) >= TWO_LINES;
}
