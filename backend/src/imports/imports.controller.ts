import { promisify } from 'node:util';
import { IMPORT_LIMITS, type ImportPreview, isRecord, type PastImport } from '@family-ledger/core';
import { Body, Controller, Delete, Get, HttpCode, Param, ParseUUIDPipe, Post, Query, Req } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOperation } from '@nestjs/swagger';
import { raw, type Request, type Response } from 'express';
import { type Caller, CurrentCaller } from '../auth/caller';
import { AttemptLimiter, type Limit } from '../common/attempt-limiter';
import { LargeBody } from '../server/json-bodies';
import { fileTooLarge, MEGABYTE } from './file/sheet';
import { ImportChoicesDto, UndoQueryDto, UploadQueryDto } from './imports.dto';
import { ImportsService } from './imports.service';

const READS_BY_USER: Limit = { name: 'file reads by user', attempts: 600, minutes: 15 };

const readBytes = promisify(raw({ type: () => true, limit: IMPORT_LIMITS.megabytes * MEGABYTE }));
const ImportId = () => Param('id', new ParseUUIDPipe({ errorHttpStatusCode: 404 }));

/** Read here rather than in a middleware, so that only a signed-in caller can make the backend hold this much. */
async function bytesOf(request: Request): Promise<Buffer> {
  await readBytes(request, request.res as Response).catch((error: unknown) => {
    throw isRecord(error) && error.status === 413 ? fileTooLarge() : error;
  });
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
}

@Controller('imports')
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly limiter: AttemptLimiter,
  ) {}

  @Get()
  @ApiOperation({ summary: "The household's past imports, latest first" })
  async list(@CurrentCaller() caller: Caller): Promise<{ imports: PastImport[] }> {
    return { imports: await this.imports.list(caller) };
  }

  @Post()
  @ApiOperation({ summary: 'Read a file and preview it. The ledger is unchanged' })
  @ApiConsumes('application/octet-stream')
  @ApiBody({ schema: { type: 'string', format: 'binary' } })
  async upload(
    @CurrentCaller() caller: Caller,
    @Query() { name = '', trip_id }: UploadQueryDto,
    @Req() request: Request,
  ): Promise<ImportPreview> {
    await this.limiter.spend(READS_BY_USER, caller.userId);
    return this.imports.upload(caller, name, await bytesOf(request), { trip_id });
  }

  @Post(':id/preview')
  @LargeBody()
  @HttpCode(200)
  @ApiOperation({ summary: 'Preview an uploaded file again, with choices' })
  async preview(
    @CurrentCaller() caller: Caller,
    @ImportId() id: string,
    @Body() choices: ImportChoicesDto,
  ): Promise<ImportPreview> {
    await this.limiter.spend(READS_BY_USER, caller.userId);
    return this.imports.preview(caller, id.toLowerCase(), { ...choices });
  }

  @Post(':id/apply')
  @LargeBody()
  @HttpCode(200)
  @ApiOperation({ summary: 'Apply an uploaded file, whole or not at all. 422 while a question has no safe default' })
  async apply(
    @CurrentCaller() caller: Caller,
    @ImportId() id: string,
    @Body() choices: ImportChoicesDto,
  ): Promise<PastImport> {
    await this.limiter.spend(READS_BY_USER, caller.userId);
    return this.imports.apply(caller, id.toLowerCase(), { ...choices });
  }

  @Delete(':id/file')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete an uploaded file that is not wanted. It never undoes an import' })
  async dropUpload(@CurrentCaller() caller: Caller, @ImportId() id: string): Promise<void> {
    await this.imports.dropUpload(caller, id.toLowerCase());
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Undo an import, or delete an upload. 409 when its entries were edited since' })
  undo(@CurrentCaller() caller: Caller, @ImportId() id: string, @Query() { edited }: UndoQueryDto): Promise<void> {
    return this.imports.undo(caller, id.toLowerCase(), { withEdits: edited === 'discard' });
  }
}
