import { customType } from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Versions and times in milliseconds since the Unix epoch are safe integers. */
export const AS_NUMBER = { mode: 'number' } as const;
