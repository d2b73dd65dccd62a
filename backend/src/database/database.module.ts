import { Global, Module } from '@nestjs/common';
import { Settings } from '../config/settings';
import { Database } from './database';
import { Keyring } from './keyring';

async function openKeyring(database: Database, settings: Settings): Promise<Keyring> {
  try {
    return await Keyring.open(database.system, settings);
  } catch (error) {
    // Nest runs no shutdown hook for an application that failed to start.
    await database.close();
    throw error;
  }
}

@Global()
@Module({
  providers: [
    { provide: Database, inject: [Settings], useFactory: (settings: Settings) => Database.open(settings) },
    { provide: Keyring, inject: [Database, Settings], useFactory: openKeyring },
  ],
  exports: [Database, Keyring],
})
export class DatabaseModule {}
