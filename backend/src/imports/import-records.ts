import { ascending, type MappedEntity, type NameMapping, type PastImport, type RowKey } from '@family-ledger/core';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Db } from '../database/connection';
import type { Ledger } from '../ledger/ledger';
import type { RowSeal } from '../ledger/row-seal';
import { importFiles, imports } from './imports.schema';
import type { RememberedLayout } from './sources/any-table';

const FILES_KEPT = 10;
const FILE_EXPIRY = sql`now() + interval '1 hour'`;

/** What an import did, for undoing it and for knowing its rows when they come again. */
export interface Trace {
  /** Each row of the file that became an entry or was found to be one. */
  rows: [key: string, entryId: string, added: boolean][];
  /** The entries that took a billed amount, with the card that each had. */
  billed: [entryId: string, cardId: string | null][];
  /** The categories, cards and trips that it made. */
  made: RowKey[];
  mappings: Record<MappedEntity, NameMapping[]>;
  layout?: RememberedLayout;
}

export interface ImportRecord {
  summary: PastImport;
  trace: Trace;
}

export interface Upload {
  name: string;
  /** Deflated, in base64. */
  content: string;
}

/** One household's uploads and past imports, sealed with its key, inside one transaction. */
export class ImportRecords {
  private readonly tx: Db;
  private readonly seal: RowSeal;
  private readonly householdId: string;

  constructor({ tables }: Ledger) {
    this.tx = tables.tx;
    this.seal = tables.seal;
    this.householdId = tables.householdId;
  }

  async keepUpload(id: string, { name, content }: Upload): Promise<void> {
    const older = this.tx
      .select({ id: importFiles.id })
      .from(importFiles)
      .where(this.own(importFiles))
      .orderBy(desc(importFiles.expiresAt))
      .offset(FILES_KEPT - 1);
    await this.tx.delete(importFiles).where(and(this.own(importFiles), inArray(importFiles.id, older)));
    await this.tx.insert(importFiles).values({
      householdId: this.householdId,
      id,
      expiresAt: FILE_EXPIRY,
      name: this.seal.sealText(name, `import_files/${id}/name`),
      content: this.seal.sealText(content, `import_files/${id}/content`),
    });
  }

  async upload(id: string): Promise<Upload | undefined> {
    const unexpired = gt(importFiles.expiresAt, sql`now()`);
    const [found] = await this.tx
      .select()
      .from(importFiles)
      .where(and(this.own(importFiles, id), unexpired));
    const name = found && this.seal.openText(found.name, `import_files/${id}/name`);
    const content = found && this.seal.openText(found.content, `import_files/${id}/content`);
    return name === undefined || content === undefined ? undefined : { name, content };
  }

  /** Whether there was one. */
  async dropUpload(id: string): Promise<boolean> {
    const dropped = await this.tx
      .delete(importFiles)
      .where(this.own(importFiles, id))
      .returning({ id: importFiles.id });
    return dropped.length > 0;
  }

  /** Latest first. */
  async summaries(): Promise<PastImport[]> {
    const rows = await this.tx
      .select({ id: imports.id, summary: imports.summary })
      .from(imports)
      .where(this.own(imports));
    const summaries = rows.flatMap(({ id, summary }) => this.open<PastImport>(summary, id, 'summary') ?? []);
    return summaries.sort(ascending((summary) => summary.applied_at)).reverse();
  }

  /** Latest first. */
  async all(): Promise<ImportRecord[]> {
    const rows = await this.tx.select().from(imports).where(this.own(imports));
    const records = rows.flatMap((row) => {
      const summary = this.open<PastImport>(row.summary, row.id, 'summary');
      const trace = this.open<Trace>(row.trace, row.id, 'trace');
      return summary && trace ? [{ summary, trace }] : [];
    });
    return records.sort(ascending(({ summary }) => summary.applied_at)).reverse();
  }

  /** How tables of no known source were read, latest first. */
  async layouts(): Promise<RememberedLayout[]> {
    const byColumns = (await this.summaries()).some(({ source }) => source === 'columns');
    return byColumns ? (await this.all()).flatMap(({ trace }) => trace.layout ?? []) : [];
  }

  async save({ summary, trace }: ImportRecord): Promise<void> {
    const { id } = summary;
    const sealed = {
      summary: this.seal.sealText(JSON.stringify(summary), `imports/${id}/summary`),
      trace: this.seal.sealText(JSON.stringify(trace), `imports/${id}/trace`),
    };
    await this.remove(id);
    await this.tx.insert(imports).values({ householdId: this.householdId, id, ...sealed });
  }

  async remove(id: string): Promise<void> {
    await this.tx.delete(imports).where(this.own(imports, id));
  }

  private own(table: typeof imports | typeof importFiles, id?: string) {
    return and(eq(table.householdId, this.householdId), id ? eq(table.id, id) : undefined);
  }

  private open<T>(sealed: string, id: string, part: keyof ImportRecord): T | undefined {
    const text = this.seal.openText(sealed, `imports/${id}/${part}`);
    return text === undefined ? undefined : (JSON.parse(text) as T);
  }
}
