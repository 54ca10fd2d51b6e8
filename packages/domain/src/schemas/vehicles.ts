import * as z from 'zod';
import { compactKey } from '../folding';
import {
  amount,
  day,
  flag,
  id,
  mileage,
  oneOf,
  orBlank,
  queryFlag,
  recordFields,
  requiredText,
  text,
  wholeNumber,
} from './fields';
import { feedQuery } from './lists';

export const VEHICLE_STATUSES = ['available', 'rented', 'maintenance', 'inactive'] as const;
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

export const vehicleFields = z.object({
  plate: requiredText(20)
    .toUpperCase()
    .refine(
      (plate) => plate === '' || compactKey(plate) !== '',
      'Enter the letters and digits of the plate.',
    ),
  make: requiredText(),
  model: requiredText(),
  year: wholeNumber(1900, 2199).nullable(),
  category: text(),
  mileage,
  /** `rented` follows the bookings and cannot be set. */
  status: oneOf(VEHICLE_STATUSES),
  nextServiceDate: orBlank(day),
  insuranceExpiry: orBlank(day),
  dailyRate: amount,
  /** The car's id on Getaround, or on the platform it was imported from. */
  externalId: orBlank(text()),
  needsReview: flag,
  archived: flag,
});
export type VehicleFields = z.infer<typeof vehicleFields>;

export const VEHICLE_DEFAULTS = {
  year: null,
  category: '',
  mileage: 0,
  status: 'available',
  nextServiceDate: null,
  insuranceExpiry: null,
  dailyRate: 0,
  externalId: null,
  needsReview: false,
  archived: false,
} satisfies Partial<VehicleFields>;

export const vehiclePatchSchema = vehicleFields.partial();
export type VehiclePatch = z.infer<typeof vehiclePatchSchema>;

export const newVehicleSchema = vehiclePatchSchema.extend({
  id: id.optional(),
  ...vehicleFields.pick({ plate: true, make: true, model: true }).shape,
});
export type NewVehicle = z.infer<typeof newVehicleSchema>;

export const vehicleSchema = vehicleFields.extend(recordFields);
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehicleQuery = feedQuery.extend({ q: text().optional(), archived: queryFlag.optional() });
export type VehicleQuery = z.infer<typeof vehicleQuery>;

/** `bookings` counts every booking, so it tells whether the vehicle can be deleted; the rest count what earns. */
export const vehicleRevenueSchema = z.object({
  bookings: z.int(),
  rentals: z.int(),
  revenueExVat: z.number(),
  revenueIncVat: z.number(),
});
export type VehicleRevenue = z.infer<typeof vehicleRevenueSchema>;
