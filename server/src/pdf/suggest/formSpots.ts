import type { FieldType } from '@paraph/domain/schemas/fields';

import type { EmptyFormField } from '../clean/workingPdf';
import { type Area, inSameColumn, isBetween, widthOf } from './area';
import type { Spot } from './spot';
import { meaningOf, partyIn } from './vocabulary';

// The widest date, at the smallest readable size.
const MIN_DATE_WIDTH = 66;
const CAPTION_HEIGHT = 30;
// Like "f1_07[0]" or "Text Box 3".
const MACHINE_NAME = /[\d[\]]/;

export type PlacedFormField = EmptyFormField & Area;

/** The PDF's own fields, and those of the lines that have no field on them. */
export function withFormSpots(
  fields: PlacedFormField[],
  lines: Spot[],
): Spot[] {
  const formSpots = fields.map((field): Spot => {
    const { left, top, right, bottom, name, tooltip, options } = field;
    const line = lines.find(spot => covers(field, spot));
    return {
      left,
      top,
      right,
      bottom,
      type: typeOf(field, line),
      source: 'form',
      label: tooltip || line?.label || (MACHINE_NAME.test(name) ? '' : name),
      options,
      required: field.required,
      owner: line?.owner || partyIn(`${name} ${tooltip}`),
    };
  });
  const isServed = (line: Spot): boolean =>
    formSpots.some(field => covers(field, line) || captions(line, field));
  return [...formSpots, ...lines.filter(line => !isServed(line))];
}

/** "Signature:" just over a signature field asks for no second one. */
function captions(line: Spot, field: Spot): boolean {
  const withCaption = { ...field, top: field.top - CAPTION_HEIGHT };
  return (
    line.type === 'signature' &&
    field.type === 'signature' &&
    covers(withCaption, line)
  );
}

export function covers(field: Area, line: Area): boolean {
  return (
    inSameColumn(field, line) &&
    isBetween(line.bottom - 5, field.top, field.bottom + 2)
  );
}

/** A form's author often has only text fields to offer for a signature or a date. */
function typeOf(field: PlacedFormField, line: Spot | undefined): FieldType {
  if (field.type === 'dropdown' && field.options.length === 0) {
    return 'text';
  }
  if (field.type !== 'text') {
    return field.type;
  }
  const meaning =
    line?.type ?? meaningOf(field.tooltip) ?? meaningOf(field.name);
  const isTooNarrow = meaning === 'date' && widthOf(field) < MIN_DATE_WIDTH;
  return !meaning || meaning === 'party' || isTooNarrow ? 'text' : meaning;
}
