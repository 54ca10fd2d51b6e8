import { once } from 'node:events';
import { createRequire } from 'node:module';
import { deserialize } from 'node:v8';
import { Worker } from 'node:worker_threads';
import { letOthersRun } from '../db/batches';
import { takingTurns } from '../turns';
import type { Cell, Grid } from './cells';
import { collectGarbage, isHuge } from './large-files';

// Source text, since the server is built into one file. Each row is let go as it is packed.
const PROGRAM = `
  const { serialize } = require('node:v8');
  const { parentPort, workerData: { reader, bytes, frugal } } = require('node:worker_threads');
  if (frugal) setInterval(gc, 20).unref();
  require(reader)(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)).then((sheets) => {
    for (const { sheet, data } of sheets) {
      const batches = [];
      while (data.length > 0) batches.push(serialize(data.splice(0, 1000)));
      parentPort.postMessage({ sheet, batches }, batches.map(({ buffer }) => buffer));
    }
  });`;

export interface Sheet {
  name: string;
  grid: Grid;
}

interface PackedSheet {
  sheet: string;
  batches: Uint8Array[];
}

const inTurn = takingTurns();

async function packedSheets(bytes: Buffer): Promise<PackedSheet[]> {
  // Unzipping leaves as much garbage as it gives, so the thread collects too.
  const frugal = isHuge(bytes);
  if (frugal) collectGarbage();
  const worker = new Worker(PROGRAM, {
    eval: true,
    execArgv: [],
    workerData: { reader: createRequire(import.meta.url).resolve('read-excel-file/node'), bytes, frugal },
    resourceLimits: { maxYoungGenerationSizeMb: 8 },
  });
  const sheets: PackedSheet[] = [];
  worker.on('message', (sheet: PackedSheet) => sheets.push(sheet));
  await once(worker, 'exit');
  return sheets;
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  // A time is stored as a fraction of a day, which can fall just short of its second.
  if (value instanceof Date) return new Date(Math.round(value.getTime() / 1000) * 1000);
  return String(value ?? '');
}

/**
 * The reader takes seconds over a long sheet without giving way, and several times its size in memory.
 * In a thread of its own it holds up no request, and that memory is back before the rows are unpacked.
 */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  for (const { sheet, batches } of await inTurn(() => packedSheets(bytes))) {
    const grid: Grid = [];
    for (const batch of batches) {
      grid.push(...(deserialize(batch) as unknown[][]).map((row) => row.map(toCell)));
      await letOthersRun();
    }
    sheets.push({ name: sheet, grid });
  }
  return sheets;
}
