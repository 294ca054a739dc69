export function splitIntoChunks<Item>(items: Item[], maxLength: number): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += maxLength) chunks.push(items.slice(start, start + maxLength));
  return chunks;
}
