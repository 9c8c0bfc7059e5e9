import type { PDF } from '@libpdf/core';
import { MAX_FIELDS } from '@paraph/domain/limits';
import { centreOf, contains } from '@paraph/domain/rules/fieldGeometry';

import { asLabel, asOptions } from '../labels';
import { dictsOf, follow, listOf, resolverOf } from '../objects';
import { displayedBounds, displayedSize, frameOf, toBox } from '../pageFrame';
import { type Annotation, annotationsOf, textIn } from './annotations';
import type { EmptyFormField } from './workingPdf';

const FIELD_FLAGS = {
  readOnly: 1 << 0,
  required: 1 << 1,
  multiline: 1 << 12,
  password: 1 << 13,
  radio: 1 << 15,
  pushButton: 1 << 16,
  comb: 1 << 24,
};

const FIELD_TYPES: Partial<Record<string, EmptyFormField['type']>> = {
  Sig: 'signature',
  Tx: 'text',
  Btn: 'checkbox',
  Ch: 'dropdown',
};

const WHOLE_PAGE = { x: 0, y: 0, w: 1, h: 1 };

export function isField(
  widget: Annotation,
  flag: keyof typeof FIELD_FLAGS,
): boolean {
  return (widget.number('Ff') & FIELD_FLAGS[flag]) !== 0;
}

/** Undefined for a push button, and for whatever is no form field. */
export function fieldTypeOf(
  annotation: Annotation,
): EmptyFormField['type'] | undefined {
  return annotation.subtype === 'Widget' && !isField(annotation, 'pushButton')
    ? FIELD_TYPES[annotation.text('FT')]
    : undefined;
}

/** What a text field or a list shows as its answer. */
export function answerOf(widget: Annotation): string {
  const labels = optionsOf(widget);
  const answer = listOf(widget.get('V'), widget.resolve)
    .map(item => textIn(follow(item, widget.resolve)))
    .map(value => labels.get(value) ?? value)
    .join(', ')
    .trimEnd();
  return isField(widget, 'password') ? '*'.repeat(answer.length) : answer;
}

/** From each option's stored value to the label that people see. */
function optionsOf(widget: Annotation): Map<string, string> {
  const { resolve } = widget;
  return new Map(
    listOf(widget.get('Opt'), resolve).map(option => {
      const [value = '', label = value] = listOf(option, resolve).map(item =>
        textIn(follow(item, resolve)),
      );
      return [value, label];
    }),
  );
}

function wantsAnswer(widget: Annotation): boolean {
  if (!widget.isShown || isField(widget, 'readOnly')) {
    return false;
  }
  switch (fieldTypeOf(widget)) {
    case 'signature':
      return !widget.get('V');
    case 'checkbox':
      return widget.state === 'Off' && ['', 'Off'].includes(widget.text('V'));
    default:
      return answerOf(widget) === '';
  }
}

export function findEmptyFormFields(pdf: PDF): EmptyFormField[] {
  const fields: EmptyFormField[] = [];

  for (const page of pdf.getPages()) {
    for (const widget of annotationsOf(page.dict, resolverOf(pdf))) {
      const type = fieldTypeOf(widget);
      if (type && wantsAnswer(widget)) {
        const frame = frameOf(pdf, page);
        fields.push({
          ...toBox(displayedBounds(frame, widget.rect), displayedSize(frame)),
          page: page.index + 1,
          type,
          name: asLabel(widget.text('T')),
          tooltip: asLabel(widget.text('TU')),
          options:
            type === 'dropdown' ? asOptions(optionsOf(widget).values()) : [],
          required: isField(widget, 'required') && !isField(widget, 'radio'),
        });
      }
    }
  }
  return fields
    .filter(field => contains(WHOLE_PAGE, centreOf(field)))
    .slice(0, MAX_FIELDS);
}

/** Adobe's usage rights are signed too, but are the value of no field. */
export function hasDigitalSignature(pdf: PDF): boolean {
  const resolve = resolverOf(pdf);
  const form = pdf.getCatalog().getDict('AcroForm', resolve);
  const fields = new Set(dictsOf(form?.get('Fields'), resolve));

  for (const field of fields) {
    if (field.getDict('V', resolve)?.has('ByteRange')) {
      return true;
    }
    dictsOf(field.get('Kids'), resolve).forEach(kid => fields.add(kid));
  }
  return false;
}
