import { InspectionScreen } from '@/screens/pages/inspections/InspectionScreen';
import type { Pages } from '../subject';

export type InspectionParams = {
  Inspection: { bookingId: string; kind: 'checkout' | 'return'; unsavedId?: string };
};

export const inspectionPages: Pages<InspectionParams> = {
  Inspection: { path: 'bookings/:bookingId/inspection/:kind', screen: () => InspectionScreen },
};
