import type { DraftField, FieldType } from '../schemas/fields';
import type { PageSize } from '../schemas/files';
import { carryBox, collides, moveBox, type PageBox } from './fieldGeometry';
import { groupByPage } from './groupByPage';

/** A field that has yet to be given its id. */
export type NewField = Omit<DraftField, 'id'>;

const COPY_GAP_POINTS = 6;

export function blankField(
  type: FieldType,
  recipientId: string | null,
  { page, x, y, w, h }: PageBox,
): NewField {
  // A required checkbox must be ticked, which is seldom what is meant.
  const required = type !== 'checkbox';
  const properties = { required, label: '', options: [], value: null };
  return { type, recipientId, page, x, y, w, h, ...properties };
}

/** A copy just below the field, or above it at the foot of the page. */
export function duplicateField(field: NewField, page: PageSize): NewField {
  const step = field.h + COPY_GAP_POINTS / page.height;
  const fitsBelow = field.y + field.h + step <= 1;
  return { ...field, ...moveBox(field, { x: 0, y: fitsBelow ? step : -step }) };
}

/** A copy for each page that does not have one yet. */
export function repeatField(
  field: NewField,
  fields: readonly NewField[],
  pages: readonly PageSize[],
): NewField[] {
  const ownPage = pages[field.page - 1];
  const alike = groupByPage(
    fields.filter(
      ({ type, recipientId }) =>
        type === field.type && recipientId === field.recipientId,
    ),
  );
  return pages
    .map((size, index) => ({
      ...field,
      ...carryBox(field, ownPage ?? size, size),
      page: index + 1,
    }))
    .filter(
      copy => !alike.get(copy.page)?.some(other => collides(other, copy)),
    );
}
