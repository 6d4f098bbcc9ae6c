import type { PhotoPin, PlanItem } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';

export function useShowOnPlan(): (
  item: Pick<PhotoPin | PlanItem, 'id' | 'projectId' | 'surveyId'>,
) => void {
  const navigation = useNavigation();
  return ({ id, projectId, surveyId }) =>
    navigation.navigate('Survey', { projectId, surveyId, mode: 'plan', focusId: id });
}
