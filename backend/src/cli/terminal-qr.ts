import { toQR } from 'toqr';

const QUIET_ZONE = 3;
const BLACK_ON_WHITE = '\u001b[30;107m';
const PLAIN = '\u001b[0m';
/** By whether the upper module is dark, plus two if the lower one is. */
const BLOCKS = [' ', '▀', '▄', '█'];

/** A QR code, two rows of modules to a line. It is black on white whatever the terminal's own colours. */
export function terminalQr(text: string, coloured: boolean): string {
  const modules = toQR(text);
  const size = Math.sqrt(modules.length);
  const at = (x: number, y: number) => (x >= 0 && x < size ? (modules[y * size + x] ?? 0) : 0);
  const columns = Array.from({ length: size + 2 * QUIET_ZONE }, (_, index) => index - QUIET_ZONE);
  return columns
    .filter((_, index) => index % 2 === 0)
    .map((y) => columns.map((x) => BLOCKS[at(x, y) + 2 * at(x, y + 1)]).join(''))
    .map((line) => (coloured ? BLACK_ON_WHITE + line + PLAIN : line))
    .join('\n');
}
