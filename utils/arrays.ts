export function splitIntoChunks<Item>(items: Item[], maxLength: number): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += maxLength) chunks.push(items.slice(start, start + maxLength));
  return chunks;
}

/** A copy of `items` with `item` removed if present, and appended otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
