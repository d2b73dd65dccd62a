import { createInterface, type Interface } from 'node:readline';
import { OperatorError } from '../common/operator-error';
import { say } from '../common/terminal';

/** Asks on the terminal, or reads the answers from a pipe, one to a line. */
export class Questions {
  private terminal?: Interface;
  private lines?: AsyncIterator<string>;
  private ended: boolean;

  /** With `asking` false, every question takes its default. */
  constructor(asking: boolean) {
    this.ended = !asking;
  }

  /** Asks until `accept` takes the answer. An answer that was `given` beforehand is not asked for, and must be right. */
  async ask<T>(
    question: string,
    { given, usual = '', shown = usual }: { given?: string; usual?: string; shown?: string },
    accept: (answer: string) => T | Promise<T>,
  ): Promise<T> {
    if (given !== undefined) return accept(given);
    for (;;) {
      const answer = (await this.read(`${question}${shown && ` [${shown}]`}: `)) || usual;
      try {
        return await accept(answer);
      } catch (error) {
        if (this.ended || !(error instanceof OperatorError)) throw error;
        say(error.message);
      }
    }
  }

  /** Says something that helps to answer, when there is someone to answer. */
  explain(text: string): void {
    if (!this.ended) say(`\n${text}`);
  }

  close(): void {
    this.terminal?.close();
  }

  private async read(prompt: string): Promise<string> {
    if (this.ended) return '';
    this.terminal ??= createInterface(process.stdin, process.stdout).on('SIGINT', () => process.exit(130));
    this.lines ??= this.terminal[Symbol.asyncIterator]();
    if (process.stdin.isTTY) {
      this.terminal.setPrompt(prompt);
      this.terminal.prompt();
    } else say(prompt);
    const line = await this.lines.next();
    this.ended = line.done === true;
    return line.done ? '' : line.value.trim();
  }
}
