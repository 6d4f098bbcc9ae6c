import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useIsWideLayout } from '../components/layout/useIsWideLayout';

/** Returns a function that leaves the current screen for a project: beside the list, or above it. */
export function useOpenProject(): (projectId: string) => void {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  return useCallback(
    (projectId) => {
      navigation.dispatch(
        StackActions.popTo('Tabs', { screen: 'Projects', params: { projectId } }),
      );
      if (!isWideLayout)
        navigation.dispatch(CommonActions.navigate('ProjectDetail', { projectId }));
    },
    [navigation, isWideLayout],
  );
}
