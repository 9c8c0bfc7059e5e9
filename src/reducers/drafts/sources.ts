import { MAX_FILE_BYTES, MAX_TITLE_LENGTH } from '@paraph/domain/limits';

import type { LocalFile } from '../../core/device/types';
import { i18n } from '../../i18n';
import { newId } from '../../utils/newId';
import type { DraftSource, PickedPart } from './types';

export const MAX_FILE_MEGABYTES = MAX_FILE_BYTES / 1024 / 1024;

/** Spares the user an upload that the server is sure to refuse. */
export function sizeRefusal(parts: PickedPart[]): string | null {
  const bytes = parts.reduce((sum, part) => sum + part.size, 0);
  return bytes > MAX_FILE_BYTES
    ? i18n.t('drafts:tooLarge', {
        count: parts.length,
        megabytes: MAX_FILE_MEGABYTES,
      })
    : null;
}

export function toPart(file: LocalFile): PickedPart {
  return { ...file, turns: 0 };
}

/** Always has a new id, so that a running upload of older parts is ignored. */
export function newSource(
  source: Pick<DraftSource, 'kind' | 'name' | 'parts'>,
): DraftSource {
  return {
    ...source,
    id: newId(),
    upload: null,
    refusal: sizeRefusal(source.parts),
  };
}

export function fileSource(file: LocalFile): DraftSource {
  return newSource({ kind: 'file', name: file.name, parts: [toPart(file)] });
}

/** "Lease_2027.pdf" gives "Lease 2027". */
export function titleFrom({ name }: DraftSource): string {
  return name
    .replace(/(?<=.)\.[a-z][a-z\d]{1,4}$/i, '')
    .replace(/[_\s]+/g, ' ')
    .slice(0, MAX_TITLE_LENGTH)
    .trim();
}

export function pathsOf(sources: DraftSource[]): string[] {
  return sources.flatMap(source => source.parts.map(part => part.path));
}
