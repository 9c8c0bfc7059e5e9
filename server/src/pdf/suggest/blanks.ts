import { type Area, cutOut, inSameColumn, isBetween, widthOf } from './area';
import type { Rules } from './readRules';
import type { PageText, Phrase } from './readText';

export const TOUCHING = 3;
export const ROOM_TO_SIGN = 16;
// A longer rule divides the page, unless a label plainly says otherwise.
export const MAX_RULE_WIDTH = 380;
const MAX_BLANKS = 400;
const MIN_WIDTH = 15;
// How far above a rule text may be and still count as written on it.
const ON_RULE = 10;
const PROMPT_ON_RULE = 20;

export interface Layout extends PageText {
  rules: Rules;
  width: number;
  height: number;
}

/** An empty stretch of line. Its top is where the next thing above it ends. */
export interface Blank extends Area {
  kind: 'leader' | 'rule' | 'cell' | 'space';
  /** It is only the room that text leaves on a rule or in a cell. */
  isLeftover?: boolean;
}

export function isPrompt({ text }: Phrase): boolean {
  return /[:：]$/.test(text);
}

/** The leaders and rules that are no part of a box, from the top down. */
export function findBlanks(layout: Layout): Blank[] {
  const { leaders, rules } = layout;
  const typed = leaders.map(({ left, right, top, bottom }): Blank => ({
    left,
    right,
    top,
    bottom: bottom + 1,
    kind: 'leader',
  }));
  const drawn = rules.across
    .filter(rule => uprightsTouching(rule, rules).length === 0)
    .filter(rule => !leaders.some(leader => isOn(rule, leader, ON_RULE)))
    .flatMap(rule => roomOn({ ...rule, kind: 'rule' }, layout.phrases));

  return withCeilings([...typed, ...drawn], layout)
    .sort((a, b) => a.bottom - b.bottom)
    .slice(-MAX_BLANKS);
}

/** The stretches of a line that have no text on them. */
export function roomOn(line: Blank, phrases: Phrase[]): Blank[] {
  const text = phrases.filter(phrase =>
    isOn(line, phrase, isPrompt(phrase) ? PROMPT_ON_RULE : ON_RULE),
  );
  return cutOut({ ...line, isLeftover: text.length > 0 }, text).filter(
    piece => widthOf(piece) >= MIN_WIDTH,
  );
}

export function withCeilings(blanks: Blank[], layout: Layout): Blank[] {
  const things = everythingOn(layout);
  return blanks.map(blank => ({ ...blank, top: ceilingOver(blank, things) }));
}

export function everythingOn({ phrases, leaders, rules }: Layout): Area[] {
  return [...phrases, ...leaders, ...rules.across];
}

export function ceilingOver(area: Area, things: Area[]): number {
  return things
    .filter(
      thing =>
        thing.bottom < area.bottom - 2 * TOUCHING && inSameColumn(thing, area),
    )
    .reduce((lowest, thing) => Math.max(lowest, thing.bottom), 0);
}

export function uprightsTouching(rule: Area, { upright }: Rules): Area[] {
  return upright.filter(
    ({ left, top, bottom }) =>
      isBetween(left, rule.left - TOUCHING, rule.right + TOUCHING) &&
      isBetween(rule.bottom, top - TOUCHING, bottom + TOUCHING),
  );
}

function isOn(rule: Area, text: Area, reach: number): boolean {
  return (
    inSameColumn(rule, text) &&
    isBetween(rule.bottom, text.top + 1, text.bottom + reach)
  );
}
