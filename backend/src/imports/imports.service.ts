import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, deflate, inflate } from 'node:zlib';
import {
  type ImportChoices,
  type ImportPreview,
  latestEntryDay,
  type PastImport,
  toTimestamp,
} from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { lt, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { Log } from '../common/log';
import { Database } from '../database/database';
import { readGlances } from '../ledger/entry-lookup';
import { LongWork } from '../ledger/long-work';
import { MemberLedgers } from '../ledger/member-ledgers';
import type { OpenLedger } from '../ledger/open-ledger';
import { householdRates } from '../rates/household-rates';
import { RatesService } from '../rates/rates.service';
import { emptyFile } from './file/sheet';
import { ImportRecords } from './import-records';
import { importFiles } from './imports.schema';
import type { ImportContext } from './planning/context';
import { excerptForFile, excerptForUndo } from './planning/excerpts';
import { ledgerRows } from './planning/ledger-rows';
import { countsOf, planImport } from './planning/plan';
import { previewOf } from './planning/preview';
import { planUndo, withoutDeleted } from './planning/undo';
import type { FileReading } from './reading/read-file';
import { ReadingThread } from './reading/reading-thread';

const pack = async (bytes: Buffer) =>
  (await promisify(deflate)(bytes, { level: constants.Z_BEST_SPEED })).toString('base64');
const unpack = (content: string) => promisify(inflate)(Buffer.from(content, 'base64'));

const noSuchImport = () =>
  new ApiError(404, 'not_found', 'There is no such import. An upload is kept for an hour: send the file again.');

const now = () => toTimestamp(Date.now());

@Injectable()
export class ImportsService {
  constructor(
    private readonly ledgers: MemberLedgers,
    private readonly longWork: LongWork,
    private readonly thread: ReadingThread,
    private readonly rates: RatesService,
    private readonly database: Database,
    private readonly log: Log,
  ) {}

  /** Keeps a file that can be read, and previews it. */
  async upload(caller: Caller, name: string, bytes: Buffer, choices: ImportChoices = {}): Promise<ImportPreview> {
    if (bytes.length === 0) throw emptyFile();
    const id = randomUUID();
    const [preview, content] = await Promise.all([this.previewFile(caller, bytes, choices), pack(bytes)]);
    await this.ledgers.write(caller, (ledger) => new ImportRecords(ledger).keepUpload(id, { name, content }));
    return { id, name, ...preview };
  }

  async preview(caller: Caller, id: string, choices: ImportChoices): Promise<ImportPreview> {
    const upload = await this.ledgers.read(caller, (ledger) => new ImportRecords(ledger).upload(id));
    if (!upload) throw noSuchImport();
    return { id, name: upload.name, ...(await this.previewFile(caller, await unpack(upload.content), choices)) };
  }

  /** Asked again, as after a lost answer, it says what was added the first time. */
  async apply(caller: Caller, id: string, choices: ImportChoices): Promise<PastImport> {
    const upload = await this.ledgers.read(caller, (ledger) => new ImportRecords(ledger).upload(id));
    if (!upload) return this.applied(caller, id);
    const file = await this.read(caller, await unpack(upload.content), choices);
    if (file.questions.length > 0) {
      const asked = file.questions.map(({ about, row, value }) => (value ? `${about} (row ${row}: ${value})` : about));
      throw new ApiError(
        422,
        'import_question',
        `The file can be read in more than one way. Give ${asked.join(', ')}.`,
      );
    }

    return this.longWork.run(caller, 'import', async (job) => {
      const open: OpenLedger = (work) => job.step(work);
      const ledger = await excerptForFile(open, await readGlances(open), file);
      const context = { ...(await this.standing(open)), ledger, file, choices, userId: caller.userId };
      const done = context.earlier.find(({ summary }) => summary.id === id);
      if (done) return done.summary;
      const plan = await planImport(context);
      const about = { id, name: upload.name, source: file.source, member_id: caller.userId, applied_at: now() };
      const summary = { ...about, ...countsOf(plan) };
      const { rows, trace } = await ledgerRows(context, plan, {
        change_id: id,
        by: caller.userId,
        at: summary.applied_at,
      });
      job.total = rows.length;
      await job.put(rows);
      return job.finish(async (held) => {
        const records = new ImportRecords(held);
        if (!(await records.dropUpload(id))) throw noSuchImport();
        await records.save({ summary, trace });
        return summary;
      });
    });
  }

  /** The imports that changed anything. A member who looks at the list is about to choose a file, so the reader starts meanwhile. */
  async list(caller: Caller): Promise<PastImport[]> {
    const summaries = await this.ledgers.read(caller, (ledger) => new ImportRecords(ledger).summaries());
    this.thread.wake();
    return summaries.filter(({ added, matched }) => added + matched > 0);
  }

  /** Whether there was such a file. */
  dropUpload(caller: Caller, id: string): Promise<boolean> {
    return this.ledgers.write(caller, (ledger) => new ImportRecords(ledger).dropUpload(id));
  }

  /** Undoes an import, or deletes a file that was never applied. */
  async undo(caller: Caller, id: string, { withEdits }: { withEdits: boolean }): Promise<void> {
    if (await this.dropUpload(caller, id)) return;
    await this.applied(caller, id);
    await this.longWork.run(caller, 'import', async (job) => {
      const open: OpenLedger = (work) => job.step(work);
      const { earlier, rates } = await this.standing(open);
      const record = earlier.find(({ summary }) => summary.id === id);
      if (!record) throw noSuchImport();
      const version = { change_id: randomUUID(), by: caller.userId, at: now() };
      const { rows, edited, deletedIds } = await planUndo(record, await excerptForUndo(open, record), rates, version);
      if (edited > 0 && !withEdits) {
        const message = `${edited} of its entries were edited since. Add ?edited=discard to undo it all the same.`;
        throw new ApiError(409, 'import_edited', message);
      }
      job.total = rows.length;
      await job.put(rows);
      await job.finish(async (held) => {
        const records = new ImportRecords(held);
        const others = earlier.filter((other) => other !== record);
        for (const other of withoutDeleted(others, deletedIds)) await records.save(other);
        await records.remove(id);
      });
    });
  }

  @Interval(5 * 60_000)
  async deleteExpiredUploads(): Promise<void> {
    try {
      await this.database.system.delete(importFiles).where(lt(importFiles.expiresAt, sql`now()`));
    } catch (error) {
      this.log.failure('deleting expired uploads failed', error);
    }
  }

  private async applied(caller: Caller, id: string): Promise<PastImport> {
    const summaries = await this.ledgers.read(caller, (ledger) => new ImportRecords(ledger).summaries());
    const summary = summaries.find((past) => past.id === id);
    if (!summary) throw noSuchImport();
    return summary;
  }

  private async read(caller: Caller, bytes: Buffer, choices: ImportChoices): Promise<FileReading> {
    const { household, remembered } = await this.ledgers.read(caller, async (ledger) => ({
      household: await ledger.household(),
      remembered: await new ImportRecords(ledger).layouts(),
    }));
    const latest = latestEntryDay(now().slice(0, 10));
    return this.thread.read(bytes, { choices, home: household.home_currency, latest, remembered });
  }

  private async previewFile(caller: Caller, bytes: Buffer, choices: ImportChoices) {
    const open: OpenLedger = (work) => this.ledgers.read(caller, work);
    const [file, glances, standing] = await Promise.all([
      this.read(caller, bytes, choices),
      readGlances(open),
      this.standing(open),
    ]);
    const ledger = await excerptForFile(open, glances, file);
    return previewOf(file, await planImport({ ...standing, ledger, file, choices, userId: caller.userId }));
  }

  private async standing(open: OpenLedger): Promise<Pick<ImportContext, 'household' | 'earlier' | 'rates'>> {
    const published = await this.rates.book();
    return open(async (stored) => ({
      household: await stored.household(),
      earlier: await new ImportRecords(stored).all(),
      rates: await householdRates(stored, published),
    }));
  }
}
