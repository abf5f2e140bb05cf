/** How many places a row moves when it is dragged `by` points: past each row whose middle it has crossed. */
export function placesMoved(heights: readonly number[], index: number, by: number): number {
  const ahead = by > 0 ? heights.slice(index + 1) : heights.slice(0, index).reverse();
  let [places, left] = [0, Math.abs(by)];
  for (const height of ahead) {
    if (left < height / 2) break;
    left -= height;
    places += Math.sign(by);
  }
  return places;
}
