import { isControlUnit, type Capability, type DeviceType } from '@sunberth/core/device';
import { issueSerial, SERIAL_RANDOM_CHARACTERS } from '@sunberth/core/serial';
import { hash, randomBytes } from 'node:crypto';
import type { Queryable } from '../database/pool';

export interface UnitCredentials {
  serial: string;
  secret: string;
}

/** A secret has 256 random bits, so a fast hash protects it. */
export const hashUnitSecret = (secret: string) => hash('sha256', secret, 'buffer');

export const issueCredentials = (model: string): UnitCredentials => ({
  serial: issueSerial(model, randomBytes(SERIAL_RANDOM_CHARACTERS)),
  secret: randomBytes(32).toString('base64url'),
});

/** Until the unit describes itself in its first report. */
export const assumedCapabilities = (type: DeviceType): Capability[] =>
  isControlUnit(type) ? ['wifi', 'history', 'switches'] : ['wifi', 'history'];

export async function registerUnit(
  db: Queryable,
  { model, type }: { model: string; type: DeviceType },
  credentials = issueCredentials(model),
): Promise<UnitCredentials> {
  await db.query(
    `INSERT INTO units (serial, secret_hash, model, type, capabilities)
     VALUES ($1, $2, $3, $4, $5)`,
    [
      credentials.serial,
      hashUnitSecret(credentials.secret),
      model,
      type,
      assumedCapabilities(type),
    ],
  );
  return credentials;
}
