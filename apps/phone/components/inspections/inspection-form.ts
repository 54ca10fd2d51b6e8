import {
  bookingProblems,
  field,
  MOST_DAMAGES,
  newInspectionSchema,
  periodOf,
  PHOTO_LIMITS,
  type Booking,
  type InspectionKind,
  type NewInspection,
} from '@fleet/domain';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { formatMileage } from '../vehicles/wording';

const damageSchema = newInspectionSchema.shape.damages.unwrap().element;

const formSchema = newInspectionSchema.pick({ mileage: true, fuelPct: true, checklist: true }).extend({
  endBookingNow: field.flag,
  damages: z
    .array(
      z.object({
        zone: damageSchema.shape.zone,
        description: damageSchema.shape.description.unwrap().min(1, 'Describe the damage.'),
        photos: z.array(z.string()).min(1, 'Add at least one photo.').max(PHOTO_LIMITS.perDamage),
      }),
    )
    .max(MOST_DAMAGES),
});
export type InspectionValues = z.infer<typeof formSchema>;
export type InspectionForm = UseFormReturn<InspectionValues, unknown, InspectionValues>;

export interface Handover {
  booking: Booking;
  kind: InspectionKind;
  /** The vehicle's mileage on record. */
  knownMileage: number;
}

interface Photo {
  damageIndex: number;
  uri: string;
}

export function inspectionFormSchema({ booking, kind }: Handover) {
  const isReturn = kind === 'return';
  const runsForwards = (mileage: number) =>
    !bookingProblems({
      ...booking,
      ...periodOf(booking),
      [isReturn ? 'endMileage' : 'startMileage']: mileage,
    }).endMileage;
  const message = isReturn
    ? `This is below the ${formatMileage(booking.startMileage ?? 0)} at the start of the rental.`
    : `This is above the ${formatMileage(booking.endMileage ?? 0)} at the end of the rental.`;
  return formSchema.extend({ mileage: formSchema.shape.mileage.refine(runsForwards, message) });
}

/** A return is left empty unless the platform gave its reading: a guess would be saved unread. */
function likelyMileage({ booking, kind, knownMileage }: Handover): number | undefined {
  if (kind === 'return') return booking.endMileage ?? undefined;
  if (booking.status !== 'confirmed') return booking.startMileage ?? undefined;
  return Math.max(booking.startMileage ?? 0, knownMileage) || undefined;
}

export const blankValues = (handover: Handover): Partial<InspectionValues> => ({
  mileage: likelyMileage(handover),
  fuelPct: 100,
  checklist: { exterior: 'ok', interior: 'ok', tyres: 'ok', documents: 'ok' },
  damages: [],
  endBookingNow: false,
});

export const valuesOf = (inspection: NewInspection, photos: readonly Photo[]): InspectionValues => ({
  mileage: inspection.mileage,
  fuelPct: inspection.fuelPct,
  checklist: inspection.checklist,
  endBookingNow: inspection.endBookingNow ?? false,
  damages: inspection.damages.map(({ zone, description }, index) => ({
    zone,
    description,
    photos: photos.filter(({ damageIndex }) => damageIndex === index).map(({ uri }) => uri),
  })),
});

export const photosOf = ({ damages }: InspectionValues): Photo[] =>
  damages.flatMap(({ photos }, damageIndex) => photos.map((uri) => ({ damageIndex, uri })));

/** More than this since the last reading is more often an extra digit than a long trip. */
const UNLIKELY_DISTANCE = 10_000;

/** Why a reading that the rules allow deserves a second look, if it does. */
export function mileageDoubt({ booking, kind, knownMileage }: Handover, mileage: number): string | null {
  const [typed, known] = [formatMileage(mileage), formatMileage(knownMileage)];
  if (kind === 'checkout' && booking.status === 'confirmed' && mileage < knownMileage)
    return `${typed} is below the ${known} on record for this vehicle.`;
  if (knownMileage > 0 && mileage - knownMileage > UNLIKELY_DISTANCE)
    return `${typed} is far above the ${known} on record for this vehicle.`;
  return null;
}
