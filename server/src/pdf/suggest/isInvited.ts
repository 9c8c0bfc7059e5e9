import { type Area, isBetween } from './area';
import type { Layout } from './blanks';
import { invitesSigning } from './vocabulary';

const REACH = 400;
// Enough for "this __ day of ____, 20__". More of them are a form.
const MAX_UNKNOWN_BLANKS = 6;

/** Whether words like "In witness whereof" lead up to a line. */
export function isInvited(
  line: Area,
  labelled: Area[],
  { phrases, leaders }: Layout,
): boolean {
  const invitation = phrases
    .filter(({ bottom }) => isBetween(line.bottom - bottom, 0, REACH))
    .filter(({ text }) => invitesSigning(text))
    .at(-1);
  if (!invitation) {
    return false;
  }
  const countOnTheWay = (areas: Area[]): number =>
    areas.filter(({ bottom }) =>
      isBetween(bottom, invitation.bottom, line.bottom),
    ).length;

  return countOnTheWay(leaders) - countOnTheWay(labelled) <= MAX_UNKNOWN_BLANKS;
}
