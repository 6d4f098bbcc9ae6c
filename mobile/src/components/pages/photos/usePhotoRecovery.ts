import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useMemberSession } from '../../../services/hooks';
import { recoverPinPhotos } from '../../../services/media/photoRecovery';
import { reportError } from '../../../services/reportError';
import { showErrorToast, showToast } from '../../common/toast';
import { useShowOnPlan } from './useShowOnPlan';

/** Runs at launch, because Android holds an undelivered picker result only in memory. */
export function usePhotoRecovery(): void {
  const { imagePicker, crashReporter } = useAdapters();
  const session = useMemberSession();
  const showOnPlan = useEffectEvent(useShowOnPlan());

  useEffect(() => {
    recoverPinPhotos(session, imagePicker)
      .then((pin) => {
        if (!pin) return;
        showToast('Photo added to its pin');
        showOnPlan(pin);
      })
      .catch((error: unknown) => {
        reportError(crashReporter, 'recoverPhotos', error);
        showErrorToast('Couldn’t save your last photo. Take it again.');
      });
  }, [session, imagePicker, crashReporter]);
}
