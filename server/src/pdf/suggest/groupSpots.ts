import { inRows, inSameRow } from './area';
import { findBlocks, ownerOf } from './blocks';
import type { FieldGroup } from './parties';
import type { Phrase } from './readText';
import type { Spot } from './spot';

export interface SpotGroup extends Omit<FieldGroup, 'fields'> {
  spots: Spot[];
}

/** Sorts a page's spots by who fills them in, and drops lines that belong to nobody. */
export function groupSpots(unsorted: Spot[], phrases: Phrase[]): SpotGroup[] {
  const spots = inRows(unsorted, 20).flat();
  const groups: SpotGroup[] = [];

  for (const block of findBlocks(spots)) {
    const owner = ownerOf(block, phrases);
    const rank = groups.filter(group => group.owner === owner).length;
    groups.push({ spots: block.spots, owner, rank });
  }
  const inBlocks = new Set(groups.flatMap(group => group.spots));

  for (const spot of spots.filter(spot => !inBlocks.has(spot))) {
    if (spot.type === 'initials') {
      groups.push({
        spots: [spot],
        owner: spot.owner,
        rank: placeInRow(spot, spots),
      });
    } else if (spot.source === 'form') {
      groups.push({ spots: [asQuestion(spot)], owner: spot.owner, rank: 0 });
    }
  }
  return groups;
}

/** Initials side by side are those of different people. */
function placeInRow(spot: Spot, spots: Spot[]): number {
  return spots.filter(
    other =>
      other.type === spot.type &&
      other.owner === spot.owner &&
      inSameRow(other, spot) &&
      other.left < spot.left,
  ).length;
}

/** Away from a signature, a form may be asking for anybody's name, or for any date. */
function asQuestion(spot: Spot): Spot {
  return spot.type === 'name' || spot.type === 'date'
    ? { ...spot, type: 'text' }
    : spot;
}
