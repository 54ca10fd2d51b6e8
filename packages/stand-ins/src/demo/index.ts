import { dayAt } from '@fleet/domain';
import type { Environment } from '@fleet/server/settings';
import { startApiStandIn } from '../api';
import { startGetaround } from '../getaround';
import { Dice } from './dice';
import { importFromPlatform, listOnPlatform } from './platform-rentals';
import { addLooseEnds, addRecords } from './records';
import { planRentals, TIME_ZONE } from './rentals';
import { typeRentals } from './typed-rentals';

export { personNumbered } from './people';
export { Dice };

export type Demo = Awaited<ReturnType<typeof startDemo>>;

/** The real server, in memory, holding an agency in Nice that is connected to the Getaround stand-in. */
export async function startDemo({ settings, webDir }: { settings?: Environment; webDir?: string } = {}) {
  const now = Date.now();
  const today = dayAt(now, TIME_ZONE);
  // The server's clock is wound back while the history is typed, so that invoices bear their own dates.
  let clock: number | null = null;
  const getaround = await startGetaround({ empty: true });
  const server = await startApiStandIn({
    settings: { ...settings, GETAROUND_URL: getaround.url },
    webDir,
    now: () => clock ?? Date.now(),
  });
  const { owner, staff } = server;
  const dice = new Dice();
  const rentals = planRentals(now, dice);

  await owner.patch(`/businesses/${owner.businessId}`, {
    vatNumber: 'FR 19 812345678',
    invoiceFooter: 'Payable within 30 days. Thank you for driving with Azur Location.',
  });
  const records = await addRecords(owner, today);
  await typeRentals(
    { staff, records, dice, now, setClock: (instant) => (clock = instant) },
    rentals.filter((rental) => !rental.onPlatform),
  );
  clock = null;
  listOnPlatform(
    getaround,
    rentals.filter((rental) => rental.onPlatform),
    dice,
  );
  await importFromPlatform(owner, getaround, today);
  await addLooseEnds(owner, records);

  const close = async () => {
    await server.close();
    await getaround.close();
  };
  return { url: server.url, owner, staff, getaround, close };
}
