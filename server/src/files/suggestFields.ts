import type { Suggestion } from '@paraph/domain/schemas/files';

import { assignParties, type FieldGroup } from '../pdf/suggest/parties';
import type { Services } from '../platform/services';
import { ownReadyFile } from './fileRows';
import { inOwnersLane } from './ownersLane';
import { readWorkingPdf } from './readWorkingPdf';

// Short tasks, one after the other, let the editor's pages pass in between.
const PAGES_PER_TASK = 20;

/** Worked out on the first request, so that an upload never waits for it. */
export async function suggestFields(
  { db, storage, pdf }: Services,
  ownerId: string,
  fileId: string,
): Promise<Suggestion[]> {
  const file = await ownReadyFile(db, ownerId, fileId);
  if (file.suggestions) {
    return file.suggestions;
  }

  const input = {
    pdf: await readWorkingPdf(storage, file.workingKey),
    formFields: file.formFields,
  };
  const groups: FieldGroup[] = [];
  for (let done = 0; done < file.pages.length; done += PAGES_PER_TASK) {
    const lastPage = Math.min(done + PAGES_PER_TASK, file.pages.length);
    const found = await inOwnersLane(file, () =>
      pdf.run('findFieldGroups', { ...input, firstPage: done + 1, lastPage }),
    );
    groups.push(...found);
  }
  const suggestions = assignParties(groups);

  await db
    .updateTable('files')
    .set({ suggestions: JSON.stringify(suggestions) })
    .where('id', '=', fileId)
    .execute();
  return suggestions;
}
