export type { TableField } from './headings';
export { nameInRow, PERSON_FIELDS, splitName, type PersonKey } from './person-fields';
export { readTable, type ReadOptions, type Table } from './read-table';
export { CellProblem, type TableRow } from './row';
export { inTurnIfLarge, isHuge } from './large-files';
