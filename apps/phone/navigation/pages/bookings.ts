import { BookingFormScreen } from '@/screens/pages/bookings/BookingFormScreen';
import { BookingScreen } from '@/screens/pages/bookings/BookingScreen';
import { CalendarScreen } from '@/screens/tabs/CalendarScreen';
import type { Pages, Tab } from '../subject';

export type BookingParams = {
  Booking: { id: string };
  BookingForm:
    { id?: string; vehicleId?: string; clientId?: string; day?: string; unsavedId?: string } | undefined;
};

export const bookingPages: Pages<BookingParams> = {
  Booking: { path: 'bookings/:id', screen: () => BookingScreen },
  BookingForm: { path: 'booking-form', screen: () => BookingFormScreen },
};

export const calendarTab: Tab = {
  path: 'calendar',
  icon: 'calendar-outline',
  activeIcon: 'calendar',
  wide: true,
  screen: () => CalendarScreen,
};
