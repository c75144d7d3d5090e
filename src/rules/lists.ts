// Spreading years of history into Math.min would overflow the stack.
export const lowest = (values: number[]) => values.reduce((a, b) => Math.min(a, b), Infinity);
export const highest = (values: number[]) => values.reduce((a, b) => Math.max(a, b), -Infinity);

/** The `order` that puts a new item last. */
export const nextOrder = (items: { order: number }[]) =>
  Math.max(0, highest(items.map((item) => item.order)) + 1);

/** Node 20 has no Map.groupBy. */
export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

export const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map((item) => [item.id, item]));

export const idsOf = (items: { id: string }[]) => items.map((item) => item.id);
