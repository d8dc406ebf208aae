export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const moved = [...items];
  moved.splice(toIndex, 0, ...moved.splice(fromIndex, 1));
  return moved;
}

/** Returns the index of a row that was dragged by `distance`. It passes each neighbor at half of that one's height. */
export function getDropIndex(heights: number[], fromIndex: number, distance: number): number {
  const step = Math.sign(distance);
  let index = fromIndex;
  let remainingDistance = Math.abs(distance);
  for (let height = heights[index + step]; height && remainingDistance > height / 2; height = heights[index + step]) {
    remainingDistance -= height;
    index += step;
  }
  return index;
}
