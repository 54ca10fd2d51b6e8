import * as z from 'zod';
import { id, instant, text, wholeNumber } from './fields';

export const MOST_PER_PAGE = 5000;

export const pageQuery = z.object({
  limit: z.coerce.number('Enter a number.').pipe(wholeNumber(1, MOST_PER_PAGE)).default(50),
  cursor: text(4000).optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

/** For the lists that a device can follow by polling. */
export const feedQuery = pageQuery.extend({ updatedSince: instant.optional() });
export type FeedQuery = z.infer<typeof feedQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const feedOf = <Item extends z.ZodType>(item: Item) =>
  pageOf(item).extend({ asOf: instant, deleted: z.array(id).optional() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export interface Feed<Item> extends Page<Item> {
  asOf: string;
  deleted?: string[];
}

export const FEEDS = ['vehicles', 'clients', 'bookings', 'invoices'] as const;
export type FeedName = (typeof FEEDS)[number];
