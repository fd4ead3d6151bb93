/** Where `wanted` is in a sorted list, or would go. */
export function firstNotBelow(items, wanted) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (items[middle] < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}
