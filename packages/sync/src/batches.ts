interface BatchLimits<Item> {
  /** Limit of the summed JSON lengths of a batch. A larger item forms a batch of its own. */
  maxLength: number;
  maxCount?: number;
  getCount?: (item: Item) => number;
}

/** Splits `items` into consecutive batches that respect the limits. */
export function splitIntoBatches<Item>(
  items: Iterable<Item>,
  { maxLength, maxCount = Infinity, getCount = () => 1 }: BatchLimits<Item>,
): Item[][] {
  const batches: Item[][] = [];
  let batch: Item[] | undefined;
  let length = 0;
  let count = 0;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length + 1;
    if (!batch || length + itemLength > maxLength || count + getCount(item) > maxCount) {
      batch = [];
      batches.push(batch);
      length = 0;
      count = 0;
    }
    batch.push(item);
    length += itemLength;
    count += getCount(item);
  }
  return batches;
}
