import { type PDF, type PdfDict, PdfName } from '@libpdf/core';
import { checkMark } from '@paraph/domain/rules/fieldText';

import { resolverOf } from '../objects';
import { rotationMatrix } from '../pageFrame';
import { Canvas } from '../seal/canvas';
import { addStream, numberArray, operands } from '../seal/pdfObjects';
import { FontSet } from '../seal/text/fontSet';
import { type Annotation, allAnnotations, textIn } from './annotations';
import { type AnswerStyle, drawAnswer } from './drawAnswer';
import { fieldFrame } from './fieldFrame';
import { answerOf, fieldTypeOf, isField } from './formFields';

const DEFAULT_TEXT_SIZE = 12;
// A string that is not empty, another drawing, or letters drawn as curves.
const SHOWS_SOMETHING = /\([^)]|<[\dA-Fa-f]|\sDo\b|\sc\s/;

/**
 * Many programs store a form's answers and leave it to the viewer to draw
 * them. Flattening would lose those, so they are drawn here first.
 */
export function drawMissingAppearances(pdf: PDF): void {
  const resolve = resolverOf(pdf);
  const form = pdf.getCatalog().getDict('AcroForm', resolve);
  const areStale = form?.getBool('NeedAppearances', resolve)?.value ?? false;
  const shown = allAnnotations(pdf).filter(annotation => annotation.isShown);

  if (areStale) {
    shown.forEach(showStoredTick);
  }
  const missing = shown.filter(annotation =>
    needsDrawing(annotation, areStale),
  );
  const fonts = new FontSet(pdf);
  for (const annotation of missing) {
    drawAppearance(
      pdf,
      new Canvas(fonts),
      annotation,
      styleOf(annotation, form),
    );
  }
  fonts.embed();
}

function showStoredTick(widget: Annotation): void {
  const value = widget.text('V');
  if (value && widget.states?.has(value)) {
    widget.dict.set('AS', PdfName.of(value));
  }
}

function needsDrawing(annotation: Annotation, areStale: boolean): boolean {
  const { appearance } = annotation;
  const type = fieldTypeOf(annotation);
  if (type === 'checkbox') {
    // A state that the box does not list is one in which it shows nothing.
    return (
      !appearance &&
      (areStale || (annotation.states?.has(annotation.state) ?? true))
    );
  }
  if (!appearance) {
    return type !== undefined || wordsOf(annotation) !== '';
  }
  if (type !== 'text' && type !== 'dropdown') {
    return false;
  }
  // A blank appearance must not hide an answer, nor a missing value erase one.
  const operators = Buffer.from(appearance.getDecodedData()).toString('latin1');
  const looksBlank = !SHOWS_SOMETHING.test(operators);
  return answerOf(annotation) ? areStale || looksBlank : areStale && looksBlank;
}

function wordsOf(annotation: Annotation): string {
  switch (fieldTypeOf(annotation) ?? annotation.subtype) {
    case 'text':
    case 'dropdown':
      return answerOf(annotation);
    case 'FreeText':
      return annotation.text('Contents');
    case 'Stamp':
      return annotation.text('Name').replace(/\B(?=[A-Z][a-z])/g, ' ');
    default:
      return '';
  }
}

function isTicked(widget: Annotation): boolean {
  // Every button of a radio group shares the group's value.
  const state = isField(widget, 'radio') ? widget.text('AS') : widget.state;
  const isOn =
    !['', 'Off'].includes(state) && (widget.states?.has(state) ?? true);
  return isOn && fieldTypeOf(widget) === 'checkbox';
}

function styleOf(annotation: Annotation, form?: PdfDict): AnswerStyle {
  const operators =
    annotation.text('DA') || textIn(form?.get('DA', annotation.resolve));
  const size = /([\d.]{1,9})\s+Tf/.exec(operators)?.[1];
  const colour = /(?<!\S)((?:[\d.]+\s+){1,4})(?:g|rg|k)\b/.exec(operators)?.[1];

  return {
    size: Number(size) || DEFAULT_TEXT_SIZE,
    colour: toHex((colour ?? '0').trim().split(/\s+/).map(Number)),
    alignment: annotation.number('Q') / 2,
    wraps:
      annotation.subtype === 'FreeText' || isField(annotation, 'multiline'),
    cells: isField(annotation, 'comb') ? annotation.number('MaxLen') : 0,
  };
}

function drawAppearance(
  pdf: PDF,
  canvas: Canvas,
  annotation: Annotation,
  style: AnswerStyle,
): void {
  const { dict, rect, resolve } = annotation;
  const turn = dict.getDict('MK', resolve)?.getNumber('R', resolve)?.value ?? 0;
  const sides = [rect.right - rect.left, rect.top - rect.bottom];
  const [width = 0, height = 0] = turn % 180 ? sides.reverse() : sides;
  const box = { left: 0, top: 0, width, height };

  drawAnswer(canvas, wordsOf(annotation), box, style);
  if (isTicked(annotation)) {
    canvas.ink(checkMark(box), box);
  }
  const fromTopLeft = `1 0 0 -1 0 ${operands(height)} cm`;
  const content = [fieldFrame(annotation, box), fromTopLeft, canvas.content()];
  annotation.setAppearance(
    addStream(pdf, content.join('\n'), {
      BBox: numberArray([0, 0, width, height]),
      Matrix: numberArray(rotationMatrix(turn)),
      Resources: canvas.resources(),
    }),
  );
}

/** A PDF colour has one part for grey, three for RGB and four for CMYK. */
function toHex(parts: number[]): string {
  const [first = 0, second = first, third = first, black] = parts;
  const rgb = [first, second, third].map(part =>
    black === undefined ? part : (1 - part) * (1 - black),
  );
  return `#${Buffer.from(rgb.map(part => Math.round(part * 255))).toString('hex')}`;
}
