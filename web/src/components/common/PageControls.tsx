import { Pagination } from '@mantine/core';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

interface PageControlsProps {
  pageCount: number;
  pageNumber: number;
  onChange: (pageNumber: number) => void;
}

export function PageControls({
  pageCount,
  pageNumber,
  onChange,
}: PageControlsProps): ReactElement | null {
  if (pageCount <= 1 && pageNumber === 1) return null;
  return (
    <Pagination
      mx="auto"
      size={44}
      gap={2}
      siblings={0}
      total={pageCount}
      value={pageNumber}
      getControlProps={(control) => ({ 'aria-label': `${upperFirst(control)} page` })}
      onChange={onChange}
    />
  );
}
