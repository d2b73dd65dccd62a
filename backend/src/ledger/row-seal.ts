import type { KeyObject } from 'node:crypto';
import { ENTITIES, type Entity, type EntityRow, isWritable, newRow } from '@family-ledger/core';
import { seal, unseal } from '../database/sealing';
import { GlanceSeal } from './glance';

export interface SealedRow {
  entity: Entity;
  id: string;
  sealed: string;
}

const BLANKS = Object.fromEntries(
  ENTITIES.map((entity) => [entity, isWritable(entity) ? newRow(entity, {}) : {}]),
) as Record<Entity, Record<string, unknown>>;

/** Seals a household's rows, each bound to its table and id. A field that a stored row lacks takes its default. */
export class RowSeal {
  private glanceSeal?: GlanceSeal;

  constructor(
    readonly householdId: string,
    private readonly key: KeyObject,
  ) {}

  get glances(): GlanceSeal {
    return (this.glanceSeal ??= new GlanceSeal(this.key));
  }

  seal({ entity, row }: EntityRow): string {
    const content: Record<string, unknown> = {};
    for (const [field, value] of Object.entries(row)) {
      const implied = field === 'id' || field === 'household_id' || (value === null && BLANKS[entity][field] === null);
      if (!implied) content[field] = value;
    }
    return seal(this.key, JSON.stringify(content), this.placeOf(entity, row.id));
  }

  /** Undefined for a row that is damaged, or that belongs elsewhere. */
  open({ entity, id, sealed }: SealedRow): EntityRow | undefined {
    let content: object;
    try {
      content = JSON.parse(unseal(this.key, sealed, this.placeOf(entity, id))) as object;
    } catch {
      return undefined;
    }
    return { entity, row: { ...BLANKS[entity], id, household_id: this.householdId, ...content } } as EntityRow;
  }

  /** For what is no ledger row. It opens only at the same `place`, such as a table and an id. */
  sealText(text: string, place: string): string {
    return seal(this.key, text, `${this.householdId}/${place}`);
  }

  /** Undefined for text that is damaged. */
  openText(sealed: string, place: string): string | undefined {
    try {
      return unseal(this.key, sealed, `${this.householdId}/${place}`);
    } catch {
      return undefined;
    }
  }

  private placeOf(entity: Entity, id: string): string {
    return `${this.householdId}/${entity}/${id}`;
  }
}
