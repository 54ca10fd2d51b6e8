import {
  addMonths,
  fromCents,
  monthAt,
  periodOfMonth,
  timeCovered,
  type Finance,
  type Period,
  type Revenue,
} from '@fleet/domain';
import type { Scope } from '../db/scope';
import { platformAmountsIn } from '../platform/amounts';
import { conflictsCountedIn, rentedDuring, revenueByVehicle, revenueIn, type RevenueCents } from './queries';

const MONTHS_SHOWN = 12;
const NOTHING: RevenueCents = { rentals: 0, exVatCents: 0, vatCents: 0 };

export const presentRevenue = ({ rentals, exVatCents, vatCents }: RevenueCents): Revenue => ({
  revenueExVat: fromCents(exVatCents),
  vat: fromCents(vatCents),
  revenueIncVat: fromCents(exVatCents + vatCents),
  rentals,
});

const percent = (part: number, whole: number) => (whole > 0 ? Math.round((1000 * part) / whole) / 10 : 0);

async function fleetIn(scope: Scope, period: Period): Promise<Pick<Finance, 'vehicles' | 'utilisationPct'>> {
  const revenues = new Map((await revenueByVehicle(scope, period)).map((row) => [row.vehicleId, row]));
  const rented = new Map<string, Period[]>();
  for (const row of await rentedDuring(scope, period)) {
    if (!rented.get(row.vehicleId)?.push(row)) rented.set(row.vehicleId, [row]);
  }
  const rows = await scope
    .from('vehicles')
    .select(['id', 'plate', 'make', 'model', 'status', 'archived'])
    .orderBy('plateKey')
    .execute();
  const fleet = rows.map((row) => ({
    ...row,
    isActive: !row.archived && row.status !== 'inactive',
    rentedMs: timeCovered(rented.get(row.id) ?? [], period),
  }));

  const monthMs = period.end - period.start;
  const active = fleet.filter(({ isActive }) => isActive);
  return {
    // A retired vehicle's days are left out along with the vehicle, or the share could pass 100%.
    utilisationPct: percent(
      active.reduce((sum, { rentedMs }) => sum + rentedMs, 0),
      active.length * monthMs,
    ),
    vehicles: fleet
      .filter(({ id, isActive, rentedMs }) => isActive || rentedMs > 0 || revenues.has(id))
      .map(({ id, plate, make, model, rentedMs }) => ({
        vehicleId: id,
        plate,
        name: `${make} ${model}`,
        ...presentRevenue(revenues.get(id) ?? NOTHING),
        utilisationPct: percent(rentedMs, monthMs),
      }))
      .sort((a, b) => b.revenueExVat - a.revenueExVat),
  };
}

export async function readFinance(
  scope: Scope,
  month = monthAt(scope.now, scope.business.timeZone),
): Promise<Finance> {
  const { timeZone, currency } = scope.business;
  const revenueOf = async (shown: string) => ({
    month: shown,
    ...presentRevenue(await revenueIn(scope, periodOfMonth(shown, timeZone))),
  });
  const earlier = [];
  for (let back = MONTHS_SHOWN - 1; back > 0; back--) earlier.push(await revenueOf(addMonths(month, -back)));
  const current = await revenueOf(month);
  const period = periodOfMonth(month, timeZone);
  return {
    ...current,
    currency,
    months: [...earlier, current],
    ...(await fleetIn(scope, period)),
    platformAmounts: await platformAmountsIn(scope, period),
    conflictBookingIds: (await conflictsCountedIn(scope, period)).map(({ id }) => id),
  };
}
