export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A comparison by a string such as a day or a timestamp, earliest first. */
export const ascending =
  <Item>(keyOf: (item: Item) => string) =>
  (a: Item, b: Item): number => {
    const first = keyOf(a);
    const second = keyOf(b);
    return first < second ? -1 : first > second ? 1 : 0;
  };
