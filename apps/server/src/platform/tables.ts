export type PlatformTables = object;
