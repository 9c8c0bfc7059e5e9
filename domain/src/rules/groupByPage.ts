export function groupByPage<Item extends { page: number }>(
  items: readonly Item[],
): Map<number, Item[]> {
  const byPage = new Map<number, Item[]>();
  for (const item of items) {
    const onPage = byPage.get(item.page) ?? [];
    onPage.push(item);
    byPage.set(item.page, onPage);
  }
  return byPage;
}
