import {
  CATEGORY_KINDS,
  Checked,
  checks,
  COLUMN_ROLES,
  CURRENCIES,
  DATE_ORDERS,
  DECIMAL_MARKS,
  IMPORT_ENCODINGS,
  IMPORT_LIMITS,
  type ImportChoices,
  isUuid,
  type NameMapping,
  NEW_ROW,
  SPENDING_SIGNS,
} from '@family-ledger/core';
import { ApiPropertyOptional } from '@nestjs/swagger';
import { encodingExists } from 'iconv-lite';
import { MAX_COLUMNS } from './file/sheet';

const { between, must, oneOf, optional, shape } = checks;

const listOf = (check: checks.Check, most: number) =>
  must((list, row) => Array.isArray(list) && list.length <= most && list.every((item) => check(item, row) === null));

const column = optional(between(0, MAX_COLUMNS - 1, 'invalid_value'));
const indexes = listOf(must(Number.isSafeInteger), 2 * IMPORT_LIMITS.rows);
const mapping = shape({
  name: checks.label,
  kind: optional(oneOf(CATEGORY_KINDS)),
  to: must((to) => to === null || to === NEW_ROW || isUuid(to)),
  rows: optional(must(Number.isInteger)),
});
const mappings = optional(listOf(mapping, 1000));
const MAPPINGS = { type: Object, isArray: true, description: 'As in the preview. `to` is an id, `new` or null.' };

export class UploadQueryDto {
  @ApiPropertyOptional({ description: 'Shown among past imports. It has no part in reading the file.' })
  @Checked(optional(checks.note))
  name?: string;

  @ApiPropertyOptional({ format: 'uuid', description: 'The trip whose statement check the file is for.' })
  @Checked(optional(checks.uuid))
  trip_id?: string;
}

export class UndoQueryDto {
  @ApiPropertyOptional({ enum: ['discard'], description: 'Undoes an import whose entries were edited since.' })
  @Checked(optional(oneOf(['discard'])))
  edited?: string;
}

export class ImportChoicesDto implements ImportChoices {
  @ApiPropertyOptional({ type: String, examples: IMPORT_ENCODINGS })
  @Checked(optional(must((name) => typeof name === 'string' && encodingExists(name))))
  encoding?: string;

  @ApiPropertyOptional({ enum: DATE_ORDERS })
  @Checked(optional(oneOf(DATE_ORDERS)))
  date_order?: ImportChoices['date_order'];

  @ApiPropertyOptional({ enum: DECIMAL_MARKS })
  @Checked(optional(oneOf(DECIMAL_MARKS)))
  decimal_mark?: ImportChoices['decimal_mark'];

  @ApiPropertyOptional({ enum: CURRENCIES, description: 'For amounts whose currency the file does not name.' })
  @Checked(optional(checks.currency))
  currency?: ImportChoices['currency'];

  @ApiPropertyOptional({ type: Object, description: `Columns from 0, for any of: ${COLUMN_ROLES.join(', ')}.` })
  @Checked(optional(shape(Object.fromEntries(COLUMN_ROLES.map((role) => [role, column])))))
  columns?: ImportChoices['columns'];

  @ApiPropertyOptional({ enum: SPENDING_SIGNS })
  @Checked(optional(oneOf(SPENDING_SIGNS)))
  spending_sign?: ImportChoices['spending_sign'];

  @ApiPropertyOptional(MAPPINGS) @Checked(mappings) categories?: NameMapping[];
  @ApiPropertyOptional(MAPPINGS) @Checked(mappings) cards?: NameMapping[];
  @ApiPropertyOptional(MAPPINGS) @Checked(mappings) members?: NameMapping[];

  @ApiPropertyOptional({ type: [Number], description: 'The `index` of each likely duplicate to add, or "all".' })
  @Checked(optional((value, row) => (value === 'all' ? null : indexes(value, row))))
  add_anyway?: ImportChoices['add_anyway'];

  @ApiPropertyOptional({ format: 'uuid' })
  @Checked(optional(checks.uuid))
  trip_id?: string;
}
