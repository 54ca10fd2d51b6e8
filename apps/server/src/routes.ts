import * as z from 'zod';
import { accountRoutes } from './accounts/routes';
import { bookingRoutes } from './bookings/routes';
import { businessRoutes } from './business/routes';
import { teamRoutes } from './business/team-routes';
import { clientRoutes } from './clients/routes';
import { financeRoutes } from './finance/routes';
import type { Api } from './http/api';
import { inspectionRoutes } from './inspections/routes';
import { invoiceRoutes } from './invoices/routes';
import { platformRoutes } from './platform/routes';
import { vehicleRoutes } from './vehicles/routes';

const SUBJECTS = [
  accountRoutes,
  businessRoutes,
  teamRoutes,
  vehicleRoutes,
  clientRoutes,
  bookingRoutes,
  inspectionRoutes,
  invoiceRoutes,
  financeRoutes,
  platformRoutes,
];

export function addRoutes(api: Api): void {
  api.route({
    method: 'GET',
    url: '/health',
    summary: 'Whether the server and its database answer',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    run: async () => {
      await api.services.database.reader.selectFrom('users').select('uid').limit(1).execute();
      return { status: 'ok' as const };
    },
  });
  for (const addSubject of SUBJECTS) addSubject(api);
}
