import {
  field,
  fold,
  OTHER_PLATFORM,
  TURO,
  type RentalImport,
  type RentalImportOptions,
} from '@fleet/domain';
import { inBatches } from '../../db/batches';
import type { Scope } from '../../db/scope';
import { tooLarge } from '../../errors';
import { CellProblem, readTable, type Table } from '../../tables';
import { needsMapping } from '../../tables/refusals';
import { loadConnection } from '../connection-queries';
import type { PlatformRental, RentalBatch, UnreadableRental } from '../rental';
import { RENTAL_FIELDS, vatBasisOf, type RentalKey } from './columns';
import { rowToRental, type FileContext } from './row-to-rental';

/** A file is applied in one transaction, during which the business's other writes wait. */
const MOST_RENTALS = 50_000;

interface RentalFile {
  batch: RentalBatch;
  /** How it was read, for the preview. */
  reading: Pick<RentalImport, 'source' | 'sourceKnown' | 'pricesIncludeVat' | 'vatBasisFrom' | 'layout'>;
}

async function vatBasis(scope: Scope, heading: string, asked: boolean | undefined) {
  if (asked !== undefined) return { pricesIncludeVat: asked, vatBasisFrom: 'request' } as const;
  const byHeading = vatBasisOf(heading);
  if (byHeading !== undefined) return { pricesIncludeVat: byHeading, vatBasisFrom: 'heading' } as const;
  return {
    pricesIncludeVat: (await loadConnection(scope)).pricesIncludeVat === 1,
    vatBasisFrom: 'connection',
  } as const;
}

async function rentalsIn({ rows }: Table<RentalKey>, context: FileContext) {
  const rentals: PlatformRental[] = [];
  const unreadable: UnreadableRental[] = [];
  const lineOf = new Map<string, number>();
  await inBatches(rows, async (batch) => {
    for (const row of batch) {
      try {
        const rental = rowToRental(row, context);
        const earlier = lineOf.get(rental.externalId);
        if (earlier) throw row.problem('id', `is already on line ${earlier}.`);
        lineOf.set(rental.externalId, row.line);
        rentals.push(rental);
      } catch (error) {
        if (!(error instanceof CellProblem)) throw error;
        const externalId = field.text().safeParse(row.text('id')).data ?? '';
        unreadable.push({ externalId, reason: `Line ${row.line}. ${error.message}` });
      }
    }
  });
  return { rentals, unreadable };
}

/** Throws the reader's questions and refusals. */
export async function readRentalFile(
  scope: Scope,
  bytes: Buffer,
  options: RentalImportOptions,
): Promise<RentalFile> {
  const { currency, timeZone, country } = scope.business;
  const table = await readTable(bytes, RENTAL_FIELDS, { ...options, currency });
  if (table.rows.length > MOST_RENTALS)
    throw tooLarge(
      `The file has more than ${MOST_RENTALS.toLocaleString('en')} rentals. Split it into smaller files.`,
    );
  const { layout, headingOf } = table;
  const platesAreInLabels = fold(headingOf('plate') ?? '') === 'vehicle';
  const isTuro =
    platesAreInLabels && layout.columns.some(({ heading }) => fold(heading) === 'reservation id');
  if (platesAreInLabels && !isTuro && options.mapping?.plate === undefined) {
    throw needsMapping('No column was recognised for “Plate”. Choose it.', layout);
  }

  const source = options.source ?? (isTuro ? TURO : OTHER_PLATFORM);
  const basis = await vatBasis(scope, headingOf('price') ?? '', options.pricesIncludeVat);
  const context = {
    isTuro,
    includesVat: basis.pricesIncludeVat,
    timeZone,
    country,
    now: scope.now,
    headingOf,
    cars: new Map(),
    people: new Map(),
  };
  return {
    batch: { platform: source, via: 'file', ...(await rentalsIn(table, context)) },
    reading: { source, sourceKnown: isTuro || options.source !== undefined, ...basis, layout },
  };
}
