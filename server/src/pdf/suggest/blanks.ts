import {
  type Area,
  cutOut,
  inSameColumn,
  inSameRow,
  isBetween,
  widthOf,
} from './area';
import type { Rules } from './readRules';
import type { PageText, Phrase } from './readText';

const MIN_WIDTH = 15;
const MAX_BLANKS = 500;
const TOUCHING = 3;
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
}

export function isPrompt({ text }: Pick<Phrase, 'text'>): boolean {
  return /[:：]$/.test(text);
}

/** From the top down. */
export function findBlanks(layout: Layout): Blank[] {
  const leaders = layout.leaders.map(({ left, right, top, bottom }): Blank => ({
    left,
    right,
    top,
    bottom: bottom + 1,
    kind: 'leader',
  }));
  const ruled = layout.rules.across
    .flatMap(rule => splitIntoCells(rule, layout.rules.upright))
    .filter(piece => !holdsLeader(piece, layout))
    .flatMap(piece =>
      cutOut(
        piece,
        layout.phrases.filter(phrase => isOn(piece, phrase)),
      ),
    );

  return [...leaders, ...ruled]
    .filter(blank => widthOf(blank) >= MIN_WIDTH)
    .sort((a, b) => a.bottom - b.bottom)
    .slice(-MAX_BLANKS)
    .map(blank => ({
      ...blank,
      top: ceilingOver(blank, everythingOn(layout)),
    }));
}

export function everythingOn({ phrases, leaders, rules }: Layout): Area[] {
  return [...phrases, ...leaders, ...rules.across];
}

export function ceilingOver(area: Area, things: Area[]): number {
  return things
    .filter(
      thing =>
        thing.bottom < area.bottom - TOUCHING && inSameColumn(thing, area),
    )
    .reduce((lowest, thing) => Math.max(lowest, thing.bottom), 0);
}

function splitIntoCells(rule: Area, uprights: Area[]): Blank[] {
  const touching = uprights.filter(
    upright =>
      isBetween(upright.left, rule.left - TOUCHING, rule.right + TOUCHING) &&
      isBetween(rule.bottom, upright.top - TOUCHING, upright.bottom + TOUCHING),
  );
  const walls = touching.filter(upright => upright.top < rule.top - TOUCHING);
  if (walls.length > 0) {
    return cutOut({ ...rule, kind: 'cell' }, walls);
  }
  // Nobody writes on the top edge of a box.
  return touching.length > 0 ? [] : [{ ...rule, kind: 'rule' }];
}

/** Where a leader is underlined or in a cell, the leader is the place to write. */
function holdsLeader(piece: Blank, { leaders, rules }: Layout): boolean {
  const top =
    piece.kind === 'cell'
      ? ceilingOver(piece, rules.across)
      : piece.bottom - ON_RULE;
  return leaders.some(
    leader =>
      inSameColumn(leader, piece) &&
      (inSameRow(leader, piece) || isBetween(leader.bottom, top, piece.bottom)),
  );
}

function isOn(rule: Area, phrase: Phrase): boolean {
  const reach = isPrompt(phrase) ? PROMPT_ON_RULE : ON_RULE;
  return (
    inSameColumn(rule, phrase) &&
    isBetween(rule.bottom, phrase.top + 1, phrase.bottom + reach)
  );
}
