import type { z } from 'zod';

import { Refusal } from './refusal';

/** Refuses with the first problem as the message, and one problem for each field as the details. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;

  const [first] = error.issues;
  if (first.path.length === 0 && first.code === 'invalid_type')
    throw new Refusal(422, 'invalid', 'Send a JSON object.');

  const details: Record<string, string> = {};
  for (const { path, message } of error.issues) if (path.length > 0) details[String(path[0])] ??= message;
  throw new Refusal(422, 'invalid', first.message, details);
}
