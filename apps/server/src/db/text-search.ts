import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Whether a folded column holds a folded word, in which `%` and `_` are only characters. */
export const holdsWord = (column: string, word: string): RawBuilder<SqlBool> =>
  sql<SqlBool>`${sql.ref(column)} like ${`%${word.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;
