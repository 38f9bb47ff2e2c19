/** Returns true if `key` was not yet in `keys`. */
export function addIfAbsent(keys: Set<string>, key: string): boolean {
  if (keys.has(key)) return false;
  keys.add(key);
  return true;
}
