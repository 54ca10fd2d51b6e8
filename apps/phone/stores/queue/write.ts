import type {
  ApiErrorBody,
  BookingPatch,
  BusinessPatch,
  ClientPatch,
  InspectionPatch,
  NewBooking,
  NewClient,
  NewInspection,
  NewVehicle,
  VehiclePatch,
} from '@fleet/domain';
import { isSame } from '../records';

export interface NewBodies {
  vehicles: NewVehicle;
  clients: NewClient;
  bookings: NewBooking;
  inspections: NewInspection;
}
export interface Patches {
  businesses: BusinessPatch;
  vehicles: VehiclePatch;
  clients: ClientPatch;
  bookings: BookingPatch;
  inspections: InspectionPatch;
}

export type Change = { recordId: string } & (
  | { [K in keyof NewBodies]: { action: 'create'; kind: K; body: NewBodies[K] } }[keyof NewBodies]
  | { [K in keyof Patches]: { action: 'update'; kind: K; body: Patches[K] } }[keyof Patches]
  | { action: 'delete'; kind: 'vehicles' | 'clients' | 'bookings'; body?: undefined }
  | { action: 'photo'; kind: 'inspections'; body: { damageIndex: number } }
);

/** One item of the queue. It is stored as it stands, so later versions must keep reading this shape. */
export type Write = Change & {
  /** For a photo, also the name of its file. */
  id: string;
  idempotencyKey: string;
  order: number;
  at: string;
  /** How the user knows it: "New booking, Jean Dupont, AB-123-CD". */
  label: string;
  /** Set while it is under "Not saved". */
  refusal?: Pick<ApiErrorBody, 'code' | 'message' | 'fields'>;
  /** The unsaved writes that keep it there. */
  heldBy?: string[];
  /** Of a photo. */
  failures?: number;
};
export type PhotoWrite = Extract<Write, { action: 'photo' }>;

export const isPhoto = (write: Write): write is PhotoWrite => write.action === 'photo';
export const isWaiting = (write: Write): boolean => !write.refusal;

/** The booking, for an inspection; otherwise the record itself. */
export const subjectOf = (change: Change): string =>
  change.action === 'create' && change.kind === 'inspections' ? change.body.bookingId : change.recordId;

function idsUsedBy({ recordId, body }: Change): unknown[] {
  const { vehicleId, clientId, bookingId }: Record<string, unknown> = { ...body };
  return [recordId, vehicleId, clientId, bookingId];
}

/** Whether a write would fail, or do the wrong thing, without an earlier one. */
export function dependsOn(write: Change, earlier: Change): boolean {
  if (earlier.action === 'create' && idsUsedBy(write).includes(earlier.recordId)) return true;
  const movesBookingOn = write.action === 'create' && write.kind === 'inspections';
  return movesBookingOn && subjectOf(write) === subjectOf(earlier);
}

const INSTANTS = ['start', 'end'];

/** Only these are sent, so that two people who edit different fields both keep their change. */
export function changedFields<Patch extends object>(original: object, values: Patch): Partial<Patch> {
  const before: Record<string, unknown> = { ...original };
  const isChanged = ([name, value]: [string, unknown]) =>
    INSTANTS.includes(name)
      ? Date.parse(String(value)) !== Date.parse(String(before[name]))
      : !isSame(value, before[name]);
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(given.filter(isChanged)) as Partial<Patch>;
}
