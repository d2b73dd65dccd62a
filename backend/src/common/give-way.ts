import { setTimeout as sleep } from 'node:timers/promises';

const TURN_MS = 25;
// A request needs several turns of the event loop, and gets them all in one timer's pause.
const PAUSE_MS = 2;

let turnStarted = 0;

/** Await it often in long work. It costs nothing until the work has had its turn, and then lets other requests run. */
export async function giveWay(): Promise<void> {
  if (performance.now() - turnStarted < TURN_MS) return;
  await sleep(PAUSE_MS);
  turnStarted = performance.now();
}
