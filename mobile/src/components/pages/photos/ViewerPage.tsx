import type { Media } from '@levelmark/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { COLORS, SPACING } from '../../../constants/theme';
import { useMediaFile } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';

export function ViewerPage({ media }: { media: Media }): ReactElement {
  const { uri, isLoading } = useMediaFile(media);
  const windowSize = useWindowDimensions();
  if (uri !== undefined) {
    const { widthPx = 1, heightPx = 1 } = media;
    // Android would otherwise decode a local file at screen size, which blurs it when zoomed.
    return (
      <Image
        source={{ uri }}
        resizeMethod="scale"
        resizeMode="contain"
        style={fitContainer(widthPx / heightPx, windowSize)}
      />
    );
  }
  if (isLoading) return <ActivityIndicator size="large" color={COLORS.surface} />;
  return (
    <View style={styles.missing}>
      <Icon name="cloud-off-outline" size={40} color={COLORS.surface} />
      <AppText color={COLORS.surface} style={styles.message}>
        {media.remoteUrl === undefined
          ? 'The device that took this photo hasn’t uploaded it yet.'
          : 'Connect to the internet to download this photo.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { padding: SPACING.xxl, alignItems: 'center', gap: SPACING.md },
  message: { textAlign: 'center' },
});
