import { z } from 'zod';
import { wholeNumber } from './fields';
import { limits } from './limits';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: wholeNumber(1, limits.pageSize.max).default(limits.pageSize.usual),
});
export type PageQuery = z.output<typeof pageQuery>;

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
