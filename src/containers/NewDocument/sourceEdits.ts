import type { LocalFile } from '../../core/device/types';
import { i18n } from '../../i18n';
import { newSource, toPart } from '../../reducers/drafts/sources';
import type { DraftSource, PickedPart } from '../../reducers/drafts/types';
import { formatDate } from '../../utils/dates';

const TURNS_IN_A_CIRCLE = 4;

export function photosSource(photos: LocalFile[]): DraftSource {
  return newSource({
    kind: 'photos',
    name: i18n.t('newDocument:photosTitle', { date: formatDate(new Date()) }),
    parts: photos.map(toPart),
  });
}

/** A source that is left without parts is dropped. */
export function withParts(
  sources: DraftSource[],
  sourceId: string,
  parts: PickedPart[],
): DraftSource[] {
  return sources.flatMap(source => {
    if (source.id !== sourceId) {
      return source;
    }
    const { kind, name } = source;
    return parts.length > 0 ? newSource({ kind, name, parts }) : [];
  });
}

export function turned(photo: PickedPart): PickedPart {
  return { ...photo, turns: (photo.turns + 1) % TURNS_IN_A_CIRCLE };
}

export function moveSource(
  sources: DraftSource[],
  from: number,
  to: number,
): DraftSource[] {
  const moved = [...sources];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
