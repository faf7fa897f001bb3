import {
  firmwareReleaseSchema,
  imagePath,
  type FirmwareRelease,
} from '@sunberth/core/api/firmware';
import { isImageIntact, readImageLabel } from '@sunberth/core/firmware/image';
import { z } from 'zod';
import type { Queryable } from '../database/pool';

type Row = Omit<FirmwareRelease, 'fileUrl'>;

const COLUMNS = `model, array_to_string(version, '.') AS version, notes,
  encode(sha256, 'hex') AS sha256, octet_length(image) AS "sizeBytes"`;

const toRelease = (row?: Row) => row && { ...row, fileUrl: imagePath(row) };

/** The release with this version, or without one the newest. */
export async function findRelease(db: Queryable, model: string, version?: string) {
  const { rows } = await db.query<Row>(
    `SELECT ${COLUMNS} FROM firmware_releases r
     WHERE model = $1 AND r.version = coalesce($2, r.version)
     ORDER BY r.version DESC LIMIT 1`,
    [model, version?.split('.')],
  );
  return toRelease(rows[0]);
}

export async function readImage(db: Queryable, sha256: string) {
  const { rows } = await db.query<{ image: Buffer }>(
    `SELECT image FROM firmware_releases WHERE sha256 = decode($1, 'hex')`,
    [sha256],
  );
  return rows[0]?.image;
}

/** The image names its own model and version. Publishing the same one again replaces its notes. */
export async function publishRelease(
  db: Queryable,
  image: Uint8Array,
  notes: string,
): Promise<FirmwareRelease> {
  const label = readImageLabel(image);
  if (!label) throw new Error('The file is not a Sunberth firmware image: it lacks the header.');
  if (!isImageIntact(image)) throw new Error('The image is cut short or damaged.');
  const checked = firmwareReleaseSchema
    .omit({ fileUrl: true, sha256: true })
    .safeParse({ ...label, notes: notes.trim(), sizeBytes: image.length });
  if (!checked.success) throw new Error(z.prettifyError(checked.error));

  const { rows } = await db.query<Row>(
    `INSERT INTO firmware_releases AS r (model, version, notes, image) VALUES ($1, $2, $3, $4)
     ON CONFLICT (model, version) DO UPDATE SET notes = excluded.notes
       WHERE r.image = excluded.image
     RETURNING ${COLUMNS}`,
    [label.model, label.version.split('.'), checked.data.notes, image],
  );
  const release = toRelease(rows[0]);
  if (release) return release;
  throw new Error(
    `${label.model} ${label.version} is published with another image. Give this one a new version.`,
  );
}

/** False if there was no such release. */
export async function withdrawRelease(db: Queryable, model: string, version: string) {
  const { rowCount } = await db.query(
    `DELETE FROM firmware_releases WHERE model = upper($1) AND array_to_string(version, '.') = $2`,
    [model, version],
  );
  return rowCount === 1;
}
