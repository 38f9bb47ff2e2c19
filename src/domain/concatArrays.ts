/** Like `arrays.flat()`, which is about ten times slower. */
export function concatArrays<Item>(arrays: Item[][]): Item[] {
  return ([] as Item[]).concat(...arrays);
}
