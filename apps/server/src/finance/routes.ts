import { financeQuery, financeSchema } from '@fleet/domain';
import type { Api } from '../http/api';
import { readFinance } from './finance';
import { monthlyReport } from './report';

export function financeRoutes(api: Api): void {
  api.read({
    url: '/finance',
    summary: 'A month’s revenue, VAT and utilisation; this month if none is given',
    query: financeQuery,
    response: financeSchema,
    run: (scope, { query }) => readFinance(scope, query.month),
  });
  api.read({
    url: '/finance/pdf',
    summary: 'The monthly report',
    query: financeQuery,
    response: 'application/pdf',
    run: (scope, { query }) => monthlyReport(scope, query.month),
  });
}
