import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  COLUMN_ROLES,
  fieldErrors,
  IMPORT_LIMITS,
  type ImportChoices,
  type ImportPreview,
  type ImportQuestion,
  normalizeEmail,
  Refusal,
} from '@family-ledger/core';
import type { INestApplicationContext } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { users } from '../auth/auth.schema';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { OperatorError } from '../common/operator-error';
import { Secrets } from '../common/secrets';
import { Database } from '../database/database';
import { memberships } from '../ledger/ledger.schema';
import { describeCounts, describePreview } from './describe-import';
import { fileTooLarge, MEGABYTE } from './file/sheet';
import { ImportChoicesDto } from './imports.dto';
import { ImportsService } from './imports.service';

export interface ImportOptions {
  member?: string;
  dryRun?: boolean;
  addDuplicates?: boolean;
  encoding?: string;
  dateOrder?: string;
  decimalMark?: string;
  currency?: string;
  /** Such as "date=1,amount=3", counted from 1. */
  columns?: string;
  spendingSign?: string;
}

export interface ImportJob {
  importFile: string;
  options: ImportOptions;
}

const ANSWERS: Record<ImportQuestion['about'], string> = {
  date_order: 'could be day-first or month-first. Give --date-order dmy, mdy or ymd',
  decimal_mark: 'could be thousands or decimals. Give --decimal-mark . or --decimal-mark ,',
  currency: 'has decimals, and the file names no currency. Give --currency',
  columns: `Give --columns, such as date=1,amount=3, for any of ${COLUMN_ROLES.join(', ')}. The file has`,
};

function choicesOf(options: ImportOptions): ImportChoices {
  const pairs = options.columns?.split(',').map((pair) => pair.split('='));
  const choices = {
    encoding: options.encoding,
    date_order: options.dateOrder,
    decimal_mark: options.decimalMark,
    currency: options.currency?.toUpperCase(),
    columns: pairs && Object.fromEntries(pairs.map(([role = '', place]) => [role.trim(), Number(place) - 1])),
    spending_sign: options.spendingSign,
    add_anyway: options.addDuplicates ? 'all' : undefined,
  } as ImportChoices;
  const [wrong] = Object.keys(fieldErrors(ImportChoicesDto, choices));
  if (wrong) throw new OperatorError(`--${wrong.replace('_', '-')} has a value that it does not take. See --help.`);
  return choices;
}

async function memberWith(app: INestApplicationContext, email: string | undefined): Promise<Caller> {
  const found = await app
    .get(Database)
    .system.select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(email ? eq(users.emailHash, app.get(Secrets).digest('email', normalizeEmail(email))) : undefined)
    .limit(2);
  const [member, another] = found;
  if (!member) throw new OperatorError(email ? `${email} is in no household.` : 'There is no household yet.');
  if (another) throw new OperatorError('Say whose file it is, with --member EMAIL.');
  return member;
}

async function bytesOf(file: string): Promise<Buffer> {
  const unreadable = (): never => {
    throw new OperatorError(`${file} cannot be read.`);
  };
  const { size } = await stat(file).catch(unreadable);
  if (size > IMPORT_LIMITS.megabytes * MEGABYTE) throw fileTooLarge();
  return readFile(file).catch(unreadable);
}

function questionsOf({ questions, table }: ImportPreview): string {
  const columns = table.map(({ heading, example }, at) => `${at + 1} ${heading || example}`).join(', ');
  const ask = ({ about, row, value }: ImportQuestion) =>
    about === 'columns' ? `${ANSWERS.columns}: ${columns}` : `Row ${row}: ${value} ${ANSWERS[about]}`;
  return questions.map(ask).join('\n');
}

async function importAs(imports: ImportsService, caller: Caller, { importFile, options }: ImportJob): Promise<string> {
  const choices = choicesOf(options);
  const preview = await imports.upload(caller, basename(importFile), await bytesOf(importFile), choices);
  const lines = describePreview(preview);
  if (preview.questions.length === 0 && !options.dryRun)
    return [...lines, `${describeCounts(await imports.apply(caller, preview.id, choices))}.`].join('\n');
  await imports.dropUpload(caller, preview.id);
  if (preview.questions.length > 0) throw new OperatorError(questionsOf(preview));
  return [...lines, `Nothing was changed. It would give: ${describeCounts(preview)}.`].join('\n');
}

/** What `family-ledger import` does, and the text that it prints. */
export async function runImportJob(app: INestApplicationContext, job: ImportJob): Promise<string> {
  try {
    return await importAs(app.get(ImportsService), await memberWith(app, job.options.member), job);
  } catch (error) {
    throw error instanceof ApiError || error instanceof Refusal ? new OperatorError(error.message) : error;
  }
}
