import { disclosureSections } from '@paraph/domain/rules/disclosureSections';
import type { Disclosure } from '@paraph/domain/schemas/signing';

import type { Canvas } from '../canvas';
import type { FontSet } from '../text/fontSet';
import type { Certificate } from './certificate';
import { drawEvents } from './drawEvents';
import { drawFacts } from './drawFacts';
import { drawMasthead } from './drawMasthead';
import { drawPerson } from './drawPerson';
import {
  drawLines,
  linesOf,
  MARGIN,
  PageFlow,
  STYLES,
  widthOf,
} from './pageFlow';

// A heading needs this much under it, or it moves to the next page.
const ROOM_FOR_TEXT = 110;
const ROOM_FOR_A_PERSON = 230;

export function drawCertificate(
  fonts: FontSet,
  certificate: Certificate,
): Canvas[] {
  const flow = new PageFlow(fonts, certificate.paper);

  drawMasthead(flow, certificate);
  startSection(flow, 'Document');
  drawFacts(flow, certificate.facts);
  startSection(flow, 'People', ROOM_FOR_A_PERSON);
  certificate.people.forEach(person => drawPerson(flow, person));
  startSection(flow, 'Events');
  drawEvents(flow, certificate.events);
  startSection(flow, 'Seal');
  drawFacts(flow, certificate.sealFacts);
  certificate.disclosures.forEach(text => drawDisclosure(flow, text));
  drawFooters(flow, certificate);

  return flow.pages;
}

function startSection(
  flow: PageFlow,
  heading: string,
  room = ROOM_FOR_TEXT,
): void {
  flow.skip(16);
  flow.keepTogether(room);
  flow.write(linesOf(heading, STYLES.heading, flow.width));
  flow.skip(6);
}

function drawDisclosure(flow: PageFlow, { version, text }: Disclosure): void {
  startSection(flow, `Electronic signature disclosure, version ${version}`);

  for (const { heading, body } of disclosureSections(text)) {
    flow.write([
      ...linesOf(heading, STYLES.strong, flow.width),
      ...linesOf(body, STYLES.body, flow.width),
    ]);
    flow.skip(6);
  }
}

function drawFooters(
  { pages, paper, width }: PageFlow,
  { heading, documentId }: Certificate,
): void {
  const top = paper.height - MARGIN;
  const name = linesOf(`${heading} · Document ${documentId}`, STYLES.small);

  pages.forEach((page, index) => {
    const number = linesOf(`${index + 1} of ${pages.length}`, STYLES.small);
    drawLines(page, name, MARGIN, top);
    drawLines(page, number, MARGIN + width - widthOf(number), top);
  });
}
