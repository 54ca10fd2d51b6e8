import * as z from 'zod';
import { syncRunSchema } from './sync-runs';

/** The columns that a rental file can have, with the label of each. */
export const RENTAL_COLUMNS = {
  externalId: 'Rental id',
  plate: 'Plate',
  start: 'Start',
  end: 'End',
  price: 'Price',
  status: 'Status',
  startTime: 'Start time',
  endTime: 'End time',
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  email: 'E-mail',
  phone: 'Phone',
  licenceNumber: 'Licence number',
  vehicleName: 'Make and model',
  vehicleId: 'Vehicle id',
  startMileage: 'Start mileage',
  endMileage: 'End mileage',
  currency: 'Currency',
} as const;
export type RentalColumn = keyof typeof RENTAL_COLUMNS;

export const REQUIRED_RENTAL_COLUMNS: readonly RentalColumn[] = [
  'externalId',
  'plate',
  'start',
  'end',
  'price',
];

/** A file's run, with how the file was read. A dry run is not stored. */
export const rentalImportSchema = syncRunSchema.extend({
  dryRun: z.boolean(),
  /** The platform that the file is taken to be from. */
  source: z.string(),
  pricesIncludeVat: z.boolean(),
  /** What settled `pricesIncludeVat`. */
  vatBasisFrom: z.enum(['request', 'heading', 'connection']),
});
export type RentalImport = z.infer<typeof rentalImportSchema>;
