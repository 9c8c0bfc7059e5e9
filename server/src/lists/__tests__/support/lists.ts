import type { DocumentSummary } from '@paraph/domain/schemas/documents';

import { type Account, bodyOf } from '../../../../../dev/accounts';

/** A whole list, read two rows at a time by its cursors. */
export async function listAll(
  reader: Account,
  query: Record<string, string> = {},
) {
  const rows: DocumentSummary[] = [];
  let cursor: string | null = null;
  do {
    const params = new URLSearchParams({
      ...query,
      limit: '2',
      ...(cursor && { cursor }),
    });
    const page = await bodyOf(reader.get(`/documents?${params}`));
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

export async function titlesIn(
  reader: Account,
  query?: Record<string, string>,
) {
  return (await listAll(reader, query)).map(({ title }) => title);
}
