import { MINUTE } from '@sunberth/core/clock';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import type { Pool } from 'pg';
import { createBatcher } from '../database/batcher';

export interface Binding {
  deviceId: number;
  boundAt: number;
}

export interface CallingUnit {
  serial: string;
  /**
   * As last seen, so it can have ended or begun since: check it against `devices` where it is
   * used. Null while nobody owns the unit.
   */
  binding: Binding | null;
  /** Reads the binding again, and remembers it for the unit's next requests. */
  refreshBinding: () => Promise<Binding | null>;
}

interface UnitRow extends Omit<CallingUnit, 'refreshBinding'> {
  hash: string;
}

/** The registry's hash as text, which spares each request a buffer. */
const digestOf = (secret: string) => hash('sha256', secret, 'base64');

/** A unit's bearer token is its secret. */
export function createUnitFinder(db: Pool) {
  const known = new LRUCache<string, CallingUnit>({ max: 250_000, ttl: 10 * MINUTE });

  const lookUp = createBatcher({
    lanes: 1,
    fullAt: 500,
    maxWaiting: 10_000,
    async run(hashes: string[]) {
      const { rows } = await db.query<UnitRow>(
        `SELECT hash, serial, (
           SELECT json_build_object('deviceId', id, 'boundAt', extract(epoch FROM bound_at) * 1000)
           FROM devices d WHERE d.serial = u.serial) AS binding
         FROM unnest($1::text[]) hash JOIN units u ON secret_hash = decode(hash, 'base64')`,
        [hashes],
      );
      const byHash = new Map(rows.map((row) => [row.hash, row]));
      return hashes.map((hash) => byHash.get(hash));
    },
  });

  async function load(hash: string): Promise<CallingUnit | undefined> {
    const row = await lookUp(hash);
    const unit = row && {
      serial: row.serial,
      binding: row.binding,
      refreshBinding: async () => (await load(hash))?.binding ?? null,
    };
    known.set(hash, unit);
    return unit;
  }

  return (secret: string) => {
    const hash = digestOf(secret);
    return known.get(hash) ?? load(hash);
  };
}
