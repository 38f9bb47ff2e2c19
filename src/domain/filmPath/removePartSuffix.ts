// "Part 2" and ".Part2" are not included, since the title of a sequel can end in them.
const PART_SUFFIX = /[ ._-]+(?:cd|dvd|dis[ck])[ ._]?\d$| ?- ?(?:part|pt)\d$/i;

/** Removes the "-cd1" or " - part1" that numbers the files of a split film. */
export function removePartSuffix(baseName: string): string {
  return baseName.replace(PART_SUFFIX, '');
}
