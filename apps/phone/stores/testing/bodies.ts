import type { InspectionKind } from '@fleet/domain';
import { ALL_OK } from '@fleet/stand-ins/api';

export const HELENE = { firstName: 'Hélène', lastName: 'Lefèvre' };

export const inMarch = (first: number, last: number) => ({
  start: new Date(Date.UTC(2025, 2, first, 9)).toISOString(),
  end: new Date(Date.UTC(2025, 2, last, 9)).toISOString(),
  priceExVat: 100,
});

export const anInspection = (bookingId: string, kind: InspectionKind = 'checkout', mileage = 1500) => ({
  bookingId,
  kind,
  mileage,
  fuelPct: 80,
  checklist: ALL_OK,
  damages: [{ zone: 'Front bumper', description: 'Scratch' }],
});
