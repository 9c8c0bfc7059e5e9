import { sizeInPoints } from '@paraph/domain/rules/fieldGeometry';
import { describeField } from '@paraph/domain/rules/fieldValues';
import type { ErrorReply } from '@paraph/domain/schemas/common';
import type { Field } from '@paraph/domain/schemas/documents';
import type { PageSize } from '@paraph/domain/schemas/files';

import { PdfRefusal } from '../refusal';
import { findMisfit, type Misfit } from './fitText';
import { textOf } from './textOf';

/** A document's fields with their values, and the pages that they are on. */
export interface FilledFields {
  pages: PageSize[];
  fields: Field[];
}

const LETTERS_TO_NAME = 5;

/** Refuses the first field whose text could not be sealed as it was given. */
export function checkTextFits({ pages, fields }: FilledFields): void {
  for (const field of fields) {
    const value = textOf(field);
    const page = pages[field.page - 1];
    const misfit =
      value && page && findMisfit(value, sizeInPoints(field, page));
    if (misfit) {
      throw new PdfRefusal({
        ...explain(misfit, field, value.text),
        fieldId: field.id,
      });
    }
  }
}

function explain(misfit: Misfit, field: Field, text: string): ErrorReply {
  const place = describeField(field);
  if (misfit.cause === 'no_font') {
    const letters = misfit.letters.slice(0, LETTERS_TO_NAME).join(' ');
    return {
      code: 'text_has_no_font',
      message: `The ${place} has characters that cannot be put into the PDF: ${letters}. Replace or remove them.`,
    };
  }
  return { code: 'text_does_not_fit', message: tooLong(field, place, text) };
}

/** Only the sender can resize a field, and only a signer can draw instead. */
function tooLong(field: Field, place: string, text: string): string {
  switch (field.type) {
    case 'date':
      return `The ${place} is too small for a date. Make it larger.`;
    case 'dropdown':
      return `The option "${text}" does not fit the ${place}. Shorten it, or make the field larger.`;
    case 'signature':
    case 'initials':
      return `What you typed does not fit the ${place}. Shorten it, or draw instead.`;
    default:
      return field.recipientId
        ? `The text does not fit the ${place}. Shorten it.`
        : `Your text does not fit the ${place}. Shorten it, or make the field larger.`;
  }
}
