import { randomBytes } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from 'pg';
import { loadSettings } from '../config/load-settings';

const { DATABASE_URL, TEST_FOLDER } = process.env;

export const onPostgres = Boolean(DATABASE_URL);

/** Runs a statement on the server that DATABASE_URL names. */
export async function administer(statement) {
  const client = new Client(DATABASE_URL);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

/** An empty database with its own key and folder: on DATABASE_URL's server if that is set, and otherwise embedded. */
export class Scratch {
  readonly name = `ledger_test_${randomBytes(6).toString('hex')}`;
  readonly folder = mkdtempSync(join(TEST_FOLDER, 'scratch-'));
  readonly env: Record<string, string> = {
    DATA_DIR: join(this.folder, 'data'),
    WEB_DIR: join(this.folder, 'web'),
    LEDGER_KEY: randomBytes(32).toString('base64'),
    LOG_LEVEL: 'error',
  };

  static async create(env = {}) {
    const scratch = new Scratch();
    if (onPostgres) {
      await administer(`create database ${scratch.name}`);
      scratch.env.DATABASE_URL = Object.assign(new URL(DATABASE_URL), { pathname: scratch.name }).href;
    } else cpSync(join(TEST_FOLDER, 'template'), scratch.env.DATA_DIR, { recursive: true });
    Object.assign(scratch.env, env);
    return scratch;
  }

  get settings() {
    return loadSettings(this.env);
  }

  async drop() {
    if (onPostgres) await administer(`drop database if exists ${this.name} with (force)`);
    rmSync(this.folder, { recursive: true, force: true });
  }
}

/** A scratch database for each test of the file. */
export function useScratch() {
  const made = [];
  afterEach(() => Promise.all(made.splice(0).map((scratch) => scratch.drop())));
  return async (env = {}): Promise<Scratch> => made[made.push(await Scratch.create(env)) - 1];
}
