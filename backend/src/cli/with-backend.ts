import type { INestApplicationContext } from '@nestjs/common';
import type { Settings } from '../config/settings';
import { createApp } from '../server/create-app';

/** Opens the configured database for one job, without listening. */
export async function withBackend<T>(
  settings: Settings,
  job: (app: INestApplicationContext) => Promise<T>,
): Promise<T> {
  const app = await createApp(settings);
  try {
    return await job(app);
  } finally {
    await app.close();
  }
}
