import type { Media } from '@levelmark/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import {
  COLORS,
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SPACING,
  TONE_COLORS,
} from '../../../constants/theme';
import { useMediaFile, useMediaService } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

const STATUSES = {
  pending: { label: 'Upload pending', ...TONE_COLORS.warning },
  failed: { label: 'Upload failed', ...TONE_COLORS.danger },
  missing: { label: 'Not downloaded', ...TONE_COLORS.neutral },
  uploaded: undefined,
};

interface PhotoTileProps {
  media: Media;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

export function PhotoTile({ media, label, onPress }: PhotoTileProps): ReactElement {
  const { uri, isLoading, uploadState } = useMediaFile(media);
  const mediaService = useMediaService();
  const isMissing = uri === undefined && !isLoading;
  const status = STATUSES[isMissing ? 'missing' : uploadState];
  return (
    <>
      <Touchable
        aria-label={status ? `${label}, ${status.label}` : label}
        onPress={() => onPress()}
        style={styles.tile}
      >
        {isLoading && <ActivityIndicator color={COLORS.brand} />}
        {isMissing && <Icon name="cloud-off-outline" color={COLORS.secondaryText} />}
        {uri !== undefined && (
          <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        )}
        {status && (
          <View style={[styles.status, { backgroundColor: status.fill }]}>
            <AppText
              variant="caption"
              color={status.text}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {status.label}
            </AppText>
          </View>
        )}
      </Touchable>
      {uploadState === 'failed' && (
        <Button
          variant="link"
          icon="refresh"
          label="Retry"
          onPress={() => mediaService.retryUpload(media)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: COLORS.divider,
  },
  status: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: SPACING.xs,
    alignItems: 'center',
  },
});
