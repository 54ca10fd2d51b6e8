import {
  dayAt,
  formatDay,
  formatInstant,
  formatMoney,
  formatPeriod,
  formatPhone,
  periodOf,
} from '@fleet/domain';
import { useMemo } from 'react';
import { useBusiness } from './useBusiness';

/** Amounts, times and phone numbers as the business reads them, wherever the device is. */
export function useFormat() {
  const { currency, timeZone, country } = useBusiness();
  return useMemo(
    () => ({
      currency,
      timeZone,
      money: (amount: number) => formatMoney(amount, currency),
      instant: (instant: string) => formatInstant(Date.parse(instant), timeZone),
      period: (period: { start: string; end: string }) => formatPeriod(periodOf(period), timeZone),
      day: formatDay,
      dayOf: (instant: string) => formatDay(dayAt(Date.parse(instant), timeZone)),
      phone: (phone: string) => formatPhone(phone, country),
    }),
    [currency, timeZone, country],
  );
}
export type Format = ReturnType<typeof useFormat>;
