import { sql } from 'kysely';
import type { Db } from '@/server/database/connect';
import { SECTIONS, type Section } from '@/server/privacy/sections';

const PAGE_SIZE = 1000;

type Row = Record<string, unknown>;

/** Each page is a query of its own, so a slow download holds no connection. */
async function* pagesOf(
  db: Db,
  userId: string,
  { table, owners, pageBy, pageSize = PAGE_SIZE }: Section,
): AsyncGenerator<Row[]> {
  const theirs = sql`select * from ${sql.table(table)} where ${userId} in (${sql.join(owners.map(sql.ref))})`;
  if (!pageBy) {
    yield (await sql<Row>`${theirs}`.execute(db)).rows;
    return;
  }

  const key = sql.ref(pageBy);
  let last: Row | undefined;
  do {
    const isLater = last ? sql`${key} > ${last[pageBy]}` : sql`true`;
    const { rows } =
      await sql<Row>`${theirs} and ${isLater} order by ${key} limit ${pageSize}`.execute(db);
    yield rows;
    last = rows[pageSize - 1];
  } while (last);
}

function toJson(row: Row, omit: string[] = []): string {
  const kept = Object.entries(row)
    .filter(([column]) => !omit.includes(column))
    .map(([column, value]) => [column, Buffer.isBuffer(value) ? value.toString('base64') : value]);
  return JSON.stringify(Object.fromEntries(kept));
}

/** One JSON object, in pieces, with a list for each table. */
export async function* exportAsJson(db: Db, userId: string, now: Date): AsyncGenerator<string> {
  yield `{"exportedAt": ${JSON.stringify(now)}`;
  for (const section of SECTIONS) {
    yield `,\n"${section.table}": [`;
    let separator = '\n';
    for await (const rows of pagesOf(db, userId, section)) {
      if (rows.length === 0) continue;
      yield separator + rows.map((row) => toJson(row, section.omit)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}
