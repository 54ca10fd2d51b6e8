import { useMemo } from 'react';
import { addressOf, type Query } from '@/services/api';
import { useListing } from './useListing';

/** A paged list of rows that are not records of the cache, such as sync runs. */
export function usePagedResource<Row>(
  path: string | null,
  query?: Query,
  options: { pageSize?: number } = {},
) {
  const { listing, ...state } = useListing<Row>({ ...options, address: path ? addressOf(path, query) : '' });
  return { ...state, items: useMemo(() => listing?.rows ?? [], [listing]) };
}
