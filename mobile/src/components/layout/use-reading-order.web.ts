import { useEffect, useId } from 'react';

const REST_MS = 200;

const indexes = new WeakMap<Element, number>();
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

/** An element that is moved loses the focus, so the others move around the one that has it. */
function sortCells(list: Element): void {
  const cells = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  if (cells.every((cell, place) => cell === list.children[place])) return;
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = Math.max(0, focused);
  cells[fixed]?.before(...cells.slice(0, fixed));
  cells[fixed]?.after(...cells.slice(fixed + 1));
}

/**
 * Screen readers and the Tab key follow the document, where a recycled cell keeps its old place. Once the list is at
 * rest, this puts its cells in the order of their rows. Give the cell the id that it returns.
 */
export function useReadingOrder(index: number): string {
  const id = useId();
  useEffect(() => {
    const cell = document.getElementById(id);
    const list = cell?.parentElement;
    if (!cell || !list) return;
    indexes.set(cell, index);
    clearTimeout(timers.get(list));
    const timer = setTimeout(() => sortCells(list), REST_MS);
    timers.set(list, timer);
  }, [id, index]);
  return id;
}
