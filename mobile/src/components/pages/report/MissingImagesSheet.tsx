import { describeReportPhotos } from '@levelmark/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { COLORS } from '../../../constants/theme';
import type { ReportImages } from '../../../services/report/reportImages';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';

interface MissingImagesSheetProps {
  images: ReportImages;
  onRetry: () => void;
  onContinue: () => void;
  onClose: () => void;
}

export function MissingImagesSheet({
  images,
  onRetry,
  onContinue,
  onClose,
}: MissingImagesSheetProps): ReactElement {
  const hasMissingPhotos = images.missingPhotos.length > 0;
  const missingImages = compact([
    images.isLogoMissing && 'Your company logo',
    hasMissingPhotos && describeReportPhotos(images.missingPhotos),
  ]);
  return (
    <Sheet title="Some pictures aren’t on this device" onClose={onClose}>
      <Notice tone="warning" icon="image-off-outline" message={missingImages.join('\n')} />
      <AppText color={COLORS.secondaryText}>
        Connect to the internet and try again.
        {hasMissingPhotos &&
          ' A photo taken on another device has to finish uploading there first. If you go ahead now, the report marks each missing photo.'}
      </AppText>
      <Button label="Try again" onPress={onRetry} />
      <Button label="Generate without them" variant="outlined" onPress={onContinue} />
    </Sheet>
  );
}
