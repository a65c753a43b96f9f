import { z } from 'zod';

import { GUIDE_LIMITS, type GuideRequest } from '@/data/guide/contract';
import { ENTRY_TEXT_LIMITS } from '@/data/journal/types';
import { createTextSchema, installIdSchema } from '@/server/http/validation';

const MAX_ID_LENGTH = 100;
/** Larger than this catalog, because a newer app may know more styles. */
const MAX_STYLE_COUNT = 200;

const idSchema = z.string().min(1).max(MAX_ID_LENGTH);

const entrySchema = z.strictObject({
  beerName: createTextSchema(ENTRY_TEXT_LIMITS.beerName),
  styleId: idSchema.nullable(),
  rating: z.number().min(0.5).max(5).multipleOf(0.5),
  note: createTextSchema(GUIDE_LIMITS.noteLength),
});

/** Checks the length first: `z.array().max()` would validate every item of an oversized array. */
function createArraySchema<Item>(itemSchema: z.ZodType<Item>, maxLength: number) {
  return z.array(z.unknown()).max(maxLength).pipe(z.array(itemSchema));
}

export const guideRequestSchema: z.ZodType<GuideRequest> = z.strictObject({
  installId: installIdSchema,
  text: createTextSchema(GUIDE_LIMITS.textLength).regex(/\S/, 'expected a non-blank string'),
  includeNotes: z.boolean(),
  entries: createArraySchema(entrySchema, GUIDE_LIMITS.entryCount),
  styleIds: createArraySchema(idSchema, MAX_STYLE_COUNT),
  localDate: z.iso.date('expected a date as YYYY-MM-DD').optional(),
  requestId: idSchema.optional(),
});
