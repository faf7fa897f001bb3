import type { Clock } from '@sunberth/core/clock';
import type { Pool } from 'pg';
import type { Signals } from '../database/signals';
import { hashUnitSecret } from './registry';

export interface CallingUnit {
  serial: string;
  /** Null, like `boundAt`, while nobody owns the unit. */
  deviceId: number | null;
  boundAt: Date | null;
}

interface Dependencies {
  db: Pool;
  clock: Clock;
  signals: Signals;
}

/** A unit's bearer token is its secret. */
export function createUnitFinder({ db }: Dependencies) {
  return async (secret: string): Promise<CallingUnit | undefined> => {
    const { rows } = await db.query<CallingUnit>(
      `SELECT serial, id AS "deviceId", bound_at AS "boundAt"
       FROM units LEFT JOIN devices USING (serial) WHERE secret_hash = $1`,
      [hashUnitSecret(secret)],
    );
    return rows[0];
  };
}
