import pg from 'pg';

/** All that our tables hold, each row as text after its table's name. */
export async function readEveryRow(db: pg.Pool): Promise<string[]> {
  const tables = await db.query<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = current_schema() AND tablename NOT IN ('migrations', 'rate_limits')`,
  );
  const selects = tables.rows.map(
    ({ name }) =>
      `SELECT ${pg.escapeLiteral(name)} || t::text AS text FROM ${pg.escapeIdentifier(name)} t`,
  );
  const { rows } = await db.query<{ text: string }>(selects.join(' UNION ALL '));
  return rows.map(({ text }) => text);
}
