import { nameSchema, textSchema } from '../records/fields';

/** Pasted text can hold NUL, which is invisible and which a PostgreSQL text column refuses. */
export function cleanTypedText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

export const typedNameSchema = nameSchema.overwrite(cleanTypedText);

export const requiredNameSchema = typedNameSchema.min(1, 'Enter a name');

export const typedTextSchema = textSchema.overwrite(cleanTypedText);
