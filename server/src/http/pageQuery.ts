import { z } from 'zod';
import { LIMITS, type PageRequest } from '@/models/protocol';

/** Asking for more than a page can hold gives a full page, and `more` says that there is more. */
function pageQuery(usual: number, most: number): z.ZodType<PageRequest> {
  return z.object({
    cursor: z.string().default(''),
    limit: z
      .string()
      .regex(/^([1-9]\d*)?$/, 'Give a whole number from 1 up')
      .default('')
      .transform((limit) => Math.min(Number(limit) || usual, most)),
  });
}

export const assetPageQuery = pageQuery(5000, LIMITS.assetsPerPage);
export const entryPageQuery = pageQuery(500, LIMITS.entriesPerPage);
