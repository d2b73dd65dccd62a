import type { Progress } from '../backup/backups.service';

const CLEAR_LINE = '\r\u001b[K';

/** Shows a percentage on a terminal while `work` runs. Piped output gets none. */
export async function withProgress<T>(doing: string, work: (progress: Progress) => Promise<T>): Promise<T> {
  const show = (text: string) => void (process.stderr.isTTY && process.stderr.write(CLEAR_LINE + text));
  return work((part) => show(`${doing}… ${Math.floor(part * 100)}%`)).finally(() => show(''));
}
