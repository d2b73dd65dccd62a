/** Plain lines for whoever runs the server, on standard output. Records of what it does go to `Log`. */
export function say(line: string): void {
  process.stdout.write(`${line}\n`);
}

export const counted = (count: number, one: string, many: string): string => `${count} ${count === 1 ? one : many}`;
