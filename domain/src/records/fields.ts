import { z } from 'zod';

export const TEXT_LIMITS = { line: 200, paragraph: 2000 } as const;

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(label: string, maxLength: number = TEXT_LIMITS.line): z.ZodString {
  return z
    .string()
    .max(maxLength, `${label} can be up to ${maxLength} characters. Shorten it to save`)
    .refine((value) => !UNSTORABLE.test(value), `${label} holds a broken character. Type it again`);
}

export function requiredText(label: string): z.ZodString {
  return text(label).regex(/\S/, `${label} is needed`);
}

/** Absent and null both read as null, so a stored row always has every field. */
export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** Counts the items before it reads any, so an enormous list is refused at once. */
export function listOf<Item>(
  item: z.ZodType<Item>,
  maxItems: number,
): z.ZodDefault<z.ZodType<Item[]>> {
  return z.array(z.unknown()).max(maxItems).pipe(z.array(item)).default([]);
}

const isInLivingMemory = (date: string): boolean => date >= '1970' && date < '3000';

export const idSchema = z.uuid().toLowerCase();
export const percentSchema = z.number().min(0).max(100);
export const instantSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .refine(isInLivingMemory, 'Check the year');
export const calendarDateSchema = z.iso
  .date('Choose a date')
  .refine(isInLivingMemory, 'Check the year');

export const syncedFields = { id: idSchema, updatedAt: instantSchema };
export const deletableFields = { ...syncedFields, deletedAt: optional(instantSchema) };
