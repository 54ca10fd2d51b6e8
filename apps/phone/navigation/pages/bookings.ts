import type { Pages, Tab } from '../subject';

export type BookingParams = {
  Booking: { id: string };
  BookingForm:
    { id?: string; vehicleId?: string; clientId?: string; day?: string; unsavedId?: string } | undefined;
};

export const bookingPages: Pages<BookingParams> = {
  Booking: { path: 'bookings/:id' },
  BookingForm: { path: 'booking-form' },
};

export const calendarTab: Tab = {
  path: 'calendar',
  icon: 'calendar-outline',
  activeIcon: 'calendar',
  wide: true,
};
