// Released migrations are built from these, so they never change.

export const SCOPED = `"businessId" text not null references businesses (id) on delete cascade, "updatedAt" bigint not null`;

export const RECORD = `${SCOPED}, id text not null`;
export const RECORD_KEY = `primary key ("businessId", id)`;

/** A reference that cannot point into another business. */
export const refers = (column: string, table: string, onDelete = 'no action') =>
  `foreign key ("businessId", "${column}") references "${table}" ("businessId", id) on delete ${onDelete}`;

const indexOn = (table: string, name: string, columns: string[]) =>
  `index "${table}_${name}" on "${table}" (${['businessId', ...columns].map((column) => `"${column}"`).join(', ')})`;

export const index = (table: string, name: string, columns: string[]) =>
  `create ${indexOn(table, name, columns)}`;

export const uniqueIndex = (table: string, name: string, columns: string[]) =>
  `create unique ${indexOn(table, name, columns)}`;

export const feedIndex = (table: string) => index(table, 'feed', ['updatedAt', 'id']);

export const externalIdTable = (table: string, recordTable: string) => [
  `create table "${table}" (
    ${SCOPED}, source text not null, "externalId" text not null, "recordId" text not null,
    primary key ("businessId", source, "externalId"), ${refers('recordId', recordTable, 'cascade')})`,
  index(table, 'record', ['recordId']),
];
