import { keepOnPage } from '@paraph/domain/rules/fieldGeometry';
import type { Size } from '@paraph/domain/rules/ink';
import type { Box } from '@paraph/domain/schemas/fields';

import type { EmptyFormField } from '../clean/workingPdf';
import { displayedSize, type PageFrame, toBox } from '../pageFrame';
import {
  pdfium,
  readFloats,
  textOf,
  withDocument,
  withPage,
  withText,
} from '../pdfium';
import { type Area, heightOf, widthOf } from './area';
import type { Layout } from './blanks';
import { covers, withFormSpots } from './formSpots';
import { groupSpots, type SpotGroup } from './groupSpots';
import { findLineSpots } from './lineSpots';
import type { FieldGroup } from './parties';
import { readRules } from './readRules';
import { hasMarks, readingRotation, readText } from './readText';
import type { Spot } from './spot';
import { findTagSpots } from './tagSpots';
import { isFalseFriend, mentionsSigning } from './vocabulary';

interface PageRange {
  pdf: Uint8Array;
  firstPage: number;
  lastPage: number;
  formFields: EmptyFormField[];
}

interface UprightPage extends Layout {
  /** Clockwise, from upright text to the page as it is displayed. */
  quarterTurns: number;
}

/** Finds where fields belong, from form fields, text tags and lines to sign on. */
export function findFieldGroups({
  pdf,
  firstPage,
  lastPage,
  formFields,
}: PageRange): FieldGroup[] {
  return withDocument(pdf, document => {
    const groups: FieldGroup[] = [];
    for (let number = firstPage; number <= lastPage; number++) {
      const page = withPage(document, number, handle =>
        withText(handle, text => readPage(handle, text)),
      );
      const ownFields = formFields.filter(field => field.page === number);

      for (const { spots, ...whose } of findSpotGroups(page, ownFields)) {
        groups.push({
          ...whose,
          fields: spots.map(spot => toField(spot, page, number)),
        });
      }
    }
    return groups;
  });
}

function readPage(page: number, textPage: number): UprightPage {
  const [left = 0, top = 0, right = 0, bottom = 0] = readFloats(4, out =>
    pdfium.FPDF_GetPageBoundingBox(page, out),
  );
  const rotation = readingRotation(textPage);
  const frame: PageFrame = {
    crop: { left, top, right, bottom },
    rotation,
    userUnit: 1,
  };
  const rules = readRules(page, frame);

  // Placing every letter is the slow part, and a page of plain prose needs none of it.
  const words = textOf(textPage);
  const text =
    rules.across.length > 0 || hasMarks(words) || mentionsSigning(words)
      ? readText(textPage, frame)
      : { phrases: [], leaders: [], tags: [] };

  return {
    ...displayedSize(frame),
    ...text,
    phrases: text.phrases.filter(phrase => !isFalseFriend(phrase.text, words)),
    rules,
    quarterTurns: (pdfium.FPDFPage_GetRotation(page) - rotation / 90 + 4) % 4,
  };
}

function findSpotGroups(
  page: UprightPage,
  formFields: EmptyFormField[],
): SpotGroup[] {
  const tags = findTagSpots(page);
  const placed = formFields.map(field => ({
    ...field,
    ...toArea(turnBox(field, 4 - page.quarterTurns), page),
  }));
  const untagged = withFormSpots(placed, findLineSpots(page)).filter(
    spot => !tags.some(tag => covers(tag, spot)),
  );

  return [
    ...tags.map(tag => ({
      spots: [tag],
      owner: '',
      rank: 0,
      party: tag.party,
    })),
    ...groupSpots(untagged, page.phrases),
  ];
}

function toField(
  spot: Spot,
  page: UprightPage,
  number: number,
): FieldGroup['fields'][number] {
  const { left, top, type, source, label, options } = spot;
  const box = toBox(
    { left, top, width: widthOf(spot), height: heightOf(spot) },
    page,
  );
  const required = spot.required || (source === 'form' && type === 'signature');
  return {
    ...keepOnPage(turnBox(box, page.quarterTurns)),
    page: number,
    type,
    source,
    label,
    options,
    required,
  };
}

function toArea({ x, y, w, h }: Box, { width, height }: Size): Area {
  return {
    left: x * width,
    top: y * height,
    right: (x + w) * width,
    bottom: (y + h) * height,
  };
}

/** Where a box is once its page has been turned clockwise. */
function turnBox(box: Box, quarterTurns: number): Box {
  const { x, y, w, h } = box;
  return quarterTurns % 4 === 0
    ? box
    : turnBox({ x: 1 - y - h, y: x, w: h, h: w }, quarterTurns - 1);
}
