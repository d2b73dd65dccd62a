/** Advance widths of Pretendard JP Bold with tabular figures, in ems, rounded up. */
function advanceOf(character: string): number {
  if (/[,.\s]/.test(character)) return 0.29;
  if (/[\d$¥€£฿₹+−×÷≈a-z]/.test(character)) return 0.66;
  return /[A-LN-VX-Z]/.test(character) ? 0.75 : 1;
}

export const emsOf = (text: string): number => [...text].reduce((sum, character) => sum + advanceOf(character), 0);

const SMALLEST_READABLE = 12;
const LEAST_SHRINK = 0.62;

/**
 * Fits a figure into `room` points without measuring it: as it is, else smaller, and in its short form once it would
 * get too small to read.
 */
export function fitFigure(full: string, shorten: (() => string) | undefined, fontSize: number, room: number) {
  const sizeFor = (text: string) => Math.min(fontSize, Math.floor(room / emsOf(text)));
  const smallest = Math.min(fontSize, Math.max(SMALLEST_READABLE, fontSize * LEAST_SHRINK));
  const text = shorten && sizeFor(full) < smallest ? shorten() : full;
  return { text, fontSize: sizeFor(text) };
}
