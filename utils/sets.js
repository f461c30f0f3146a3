/** Returns a copy of `set` with `item` removed if it is present, and added otherwise. */
export function toggleItem(set, item) {
  const toggledSet = new Set(set);
  if (!toggledSet.delete(item)) toggledSet.add(item);
  return toggledSet;
}
