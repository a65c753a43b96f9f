import { z } from 'zod';

import { countCodePoints } from '@/data/text';

import { HttpError } from './errors';

export const installIdSchema = z.guid('expected a UUID').toLowerCase();

/** Measures in code points. Replaces NUL and lone surrogates, which PostgreSQL rejects. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `expected at most ${maxLength} code points`,
    )
    .overwrite((text) => text.toWellFormed().replaceAll('\0', '\uFFFD'));
}

/** Throws a 400 `HttpError` that names the first invalid field. */
export function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;

  const issue = result.error.issues[0]!;
  const unknownKeys = issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [];
  const field = z.core.toDotPath([...issue.path, ...unknownKeys]) || 'body';
  throw new HttpError(400, 'invalid_body', `${field}: ${issue.message}`, { field });
}
