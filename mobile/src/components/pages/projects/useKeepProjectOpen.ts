import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useOpenProject } from '../../../navigation/useOpenProject';
import { useIsWideLayout } from '../../layout/useIsWideLayout';

/** Moves the project beside the list to its own screen when the window becomes too narrow for both. */
export function useKeepProjectOpen(projectId: string | undefined): void {
  const isWideLayout = useIsWideLayout();
  const isFocused = useIsFocused();
  const openProject = useOpenProject();
  const wasWideLayoutRef = useRef(isWideLayout);
  useEffect(() => {
    const hasNarrowed = wasWideLayoutRef.current && !isWideLayout;
    wasWideLayoutRef.current = isWideLayout;
    if (hasNarrowed && isFocused && projectId !== undefined) openProject(projectId);
  }, [isWideLayout, isFocused, projectId, openProject]);
}
