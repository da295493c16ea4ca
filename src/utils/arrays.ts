/** Removes `item` if it is present, and otherwise appends it. */
export function toggleMembership<Item>(items: readonly Item[], item: Item): Item[] {
  const members = new Set(items);
  if (!members.delete(item)) members.add(item);
  return [...members];
}
