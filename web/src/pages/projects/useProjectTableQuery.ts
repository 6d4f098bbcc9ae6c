import { type ProjectTableQuery, projectTableQuerySchema } from '@levelmark/core';
import { useSearchParams } from 'react-router';

/** Keeps the table's query in the address, so that going back restores it. A change resets the page. */
export function useProjectTableQuery(): [
  ProjectTableQuery,
  (name: keyof ProjectTableQuery, value: string) => void,
] {
  const [searchParams, setSearchParams] = useSearchParams();
  const query =
    projectTableQuerySchema.safeParse(Object.fromEntries(searchParams)).data ??
    projectTableQuerySchema.parse({});

  function setParameter(name: keyof ProjectTableQuery, value: string): void {
    const nextParams = new URLSearchParams(searchParams);
    nextParams.delete('page');
    if (value === '') nextParams.delete(name);
    else nextParams.set(name, value);
    setSearchParams(nextParams, { replace: true });
  }

  return [query, setParameter];
}
