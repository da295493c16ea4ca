/** Counts as the server does, so that an emoji is one character in both. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Chooses the same item for the same `seed` on every device. */
export function pickBySeed<Item>(items: readonly [Item, ...Item[]], seed: string): Item {
  const hash = Array.from(seed).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
  return items[hash % items.length] ?? items[0];
}
