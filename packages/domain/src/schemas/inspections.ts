import * as z from 'zod';
import {
  flag,
  id,
  instant,
  mileage,
  oneOf,
  recordFields,
  requiredText,
  text,
  TEXT_LIMITS,
  wholeNumber,
} from './fields';
import { pageQuery } from './lists';

export const CHECKLIST_POINTS = ['exterior', 'interior', 'tyres', 'documents'] as const;
export const PHOTO_LIMITS = { perDamage: 6, pixels: 1600, bytes: 8 * 1024 * 1024 } as const;
export const MOST_DAMAGES = 30;

const verdict = oneOf(['ok', 'issue']);

const newDamageSchema = z.object({
  zone: requiredText(),
  description: text(2 * TEXT_LIMITS.line).default(''),
  /** How many photos will follow. The damage is `pending` until they have all arrived. */
  photoCount: wholeNumber(0, PHOTO_LIMITS.perDamage).optional(),
});

const inspectionFields = z.object({
  bookingId: id,
  kind: oneOf(['checkout', 'return']),
  mileage,
  fuelPct: wholeNumber(0, 100),
  checklist: z.object(
    { exterior: verdict, interior: verdict, tyres: verdict, documents: verdict },
    'This is required.',
  ),
});

export const newInspectionSchema = inspectionFields.extend({
  id: id.optional(),
  at: instant.optional(),
  damages: z.array(newDamageSchema).max(MOST_DAMAGES, `Record at most ${MOST_DAMAGES} damages.`).default([]),
  /** On an early return: move the booking's end to `at`, which frees the vehicle. */
  endBookingNow: flag.optional(),
});
export type NewInspection = z.infer<typeof newInspectionSchema>;

export const inspectionPatchSchema = inspectionFields
  .pick({ mileage: true, fuelPct: true, checklist: true })
  .partial();
export type InspectionPatch = z.infer<typeof inspectionPatchSchema>;

export const damageSchema = z.object({
  zone: z.string(),
  description: z.string(),
  photoPaths: z.array(z.string()),
  /** The server gives `pending` or `done`; `failed` is known only to the device that holds the photo. */
  uploadState: oneOf(['pending', 'done', 'failed']),
});
export type Damage = z.infer<typeof damageSchema>;

export const inspectionSchema = inspectionFields.extend({
  ...recordFields,
  vehicleId: id,
  damages: z.array(damageSchema),
  byUid: id,
  at: instant,
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const inspectionQuery = pageQuery.extend({ bookingId: id.optional(), vehicleId: id.optional() });
