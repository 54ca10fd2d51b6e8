import type { Finance } from '@fleet/domain';
import { useResource } from './useResource';

/** While a month loads, `data` is still the previous month's: compare its `month`. */
export const useFinance = (month: string) =>
  useResource<Finance>('/finance', { month }, { keepPrevious: true });
