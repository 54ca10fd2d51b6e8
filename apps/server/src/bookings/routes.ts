import { bookingPatchSchema, bookingQuery, bookingSchema, newBookingSchema } from '@fleet/domain';
import type { Api } from '../http/api';
import { recordRoutes } from '../http/record-routes';
import { removePhotos } from '../inspections/photos';
import { addBooking, deleteBooking, editBooking } from './bookings';
import { listBookings, readBooking } from './queries';

export function bookingRoutes(api: Api): void {
  recordRoutes(api, {
    feed: 'bookings',
    noun: 'booking',
    schemas: {
      record: bookingSchema,
      query: bookingQuery,
      create: newBookingSchema,
      patch: bookingPatchSchema,
    },
    list: listBookings,
    read: readBooking,
    create: addBooking,
    edit: editBooking,
    remove: deleteBooking,
    afterRemove: (scope, inspectionIds) => removePhotos(scope, api.services.files, inspectionIds),
  });
}
