/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns the index that the row at `fromIndex` takes after a vertical drag by `translation`. */
export function getDropIndex(
  rowHeights: readonly number[],
  fromIndex: number,
  translation: number,
): number {
  const direction = Math.sign(translation);
  let dropIndex = fromIndex;
  let remainingDistance = Math.abs(translation);
  for (;;) {
    const neighborHeight = rowHeights[dropIndex + direction];
    if (neighborHeight === undefined || remainingDistance <= neighborHeight / 2) return dropIndex;
    remainingDistance -= neighborHeight;
    dropIndex += direction;
  }
}
