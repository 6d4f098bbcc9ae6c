import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useMemberSession } from '../../../services/hooks';
import { type PickerTarget, recoverPhotos } from '../../../services/media/photoRecovery';
import { reportError } from '../../../services/reportError';
import { showErrorToast, showToast } from '../../common/toast';
import { useShowOnPlan } from './useShowOnPlan';

/** Runs at launch, because Android holds an undelivered picker result only in memory. */
export function usePhotoRecovery(): void {
  const { imagePicker, crashReporter } = useAdapters();
  const session = useMemberSession();
  const navigation = useNavigation();
  const showOnPlan = useShowOnPlan();

  const showTarget = useEffectEvent((target: PickerTarget) => {
    const { projectId, surveyId } = target;
    if (target.mediaKind === 'photo') {
      showToast('Photo added to its pin');
      showOnPlan({ id: target.pinId, projectId, surveyId });
      return;
    }
    showToast('Photo added as the underlay');
    // The underlay's screen goes back to the plan when the scale is set.
    navigation.navigate('Survey', { projectId, surveyId });
    navigation.navigate('Underlay', { projectId, surveyId });
  });

  useEffect(() => {
    recoverPhotos(session, imagePicker)
      .then((target) => {
        if (target) showTarget(target);
      })
      .catch((error: unknown) => {
        reportError(crashReporter, 'recoverPhotos', error);
        showErrorToast('Couldn’t save your last photo. Take it again.');
      });
  }, [session, imagePicker, crashReporter]);
}
