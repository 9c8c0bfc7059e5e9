import { sizeInPoints } from '@paraph/domain/rules/fieldGeometry';
import { FIELD_TEXT } from '@paraph/domain/rules/fieldText';
import type { Walkthrough } from '@paraph/domain/rules/walkthrough';
import { currentField } from '@paraph/domain/rules/walkthroughSelectors';
import type { PageSize } from '@paraph/domain/schemas/files';

import { fittingSize } from '../fields/fittingSize';
import { TEXT_FAMILY } from '../fields/fonts';

/** An early word while typing. The server has the last one, at Finish. */
export function lengthProblem(
  walk: Walkthrough,
  pages: PageSize[],
): string | null {
  const field = currentField(walk);
  const page = field && pages[field.page - 1];
  const text = field && walk.entries.answers[field.id]?.trim();
  if (!page || !text || (field.type !== 'text' && field.type !== 'name')) {
    return null;
  }

  return fittingSize(text, TEXT_FAMILY, FIELD_TEXT, sizeInPoints(field, page))
    ? null
    : 'This is too long for its field. Shorten it.';
}
