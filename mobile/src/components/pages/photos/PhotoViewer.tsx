import { Portal } from '@gorhom/portal';
import { formatCalendarDate, type PinPhoto } from '@levelmark/core';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { COLORS, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import type { IconName } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { useBackButton } from '../../layout/useBackButton';
import { ViewerPage } from './ViewerPage';

interface PhotoViewerProps {
  photos: PinPhoto[];
  initialMediaId: string;
  /** Its `onPress` is called after `onClose`. */
  action: { icon: IconName; label: string; onPress: (photo: PinPhoto) => void };
  onClose: () => void;
}

function renderPage({ media }: PinPhoto): ReactElement {
  return <ViewerPage media={media} />;
}

/** Shows photos full screen, with swipe and zoom, for as long as it is mounted. */
export function PhotoViewer({
  photos: initialPhotos,
  initialMediaId,
  action,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  // A sync must not replace the photo on screen with its neighbor.
  const [photos] = useState(initialPhotos);
  const initialIndex = Math.max(
    0,
    photos.findIndex(({ media }) => media.id === initialMediaId),
  );
  const [index, setIndex] = useState(initialIndex);
  useBackButton(onClose);

  const photo = photos[index];
  if (!photo) return null;
  const { pin, survey } = photo;
  const showPhoto = (nextIndex: number): void => {
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
  };

  return (
    <Portal>
      <View role="dialog" aria-label="Photo viewer" aria-modal style={styles.viewer}>
        <StatusBar style="light" />
        <View style={styles.gallery}>
          <Gallery
            ref={galleryRef}
            data={photos}
            initialIndex={initialIndex}
            windowSize={3}
            tapOnEdgeToItem={false}
            keyExtractor={({ media }) => media.id}
            renderItem={renderPage}
            onIndexChange={setIndex}
          />
        </View>
        <View style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
          <IconButton icon="close" label="Close photo" color={COLORS.surface} onPress={onClose} />
          <View aria-live="polite" style={styles.texts}>
            <AppText
              variant="title"
              color={COLORS.surface}
            >{`${index + 1} of ${photos.length}`}</AppText>
            <AppText
              variant="caption"
              color={COLORS.divider}
            >{`Pin ${pin.pinNumber} · ${formatCalendarDate(survey.date)}`}</AppText>
          </View>
          <IconButton
            {...action}
            color={COLORS.surface}
            onPress={() => {
              onClose();
              action.onPress(photo);
            }}
          />
        </View>
        <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            color={COLORS.surface}
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <View style={styles.texts}>
            <AppText color={COLORS.surface} numberOfLines={3} style={styles.caption}>
              {pin.caption}
            </AppText>
            <AppText variant="caption" color={COLORS.divider} numberOfLines={1}>
              {pin.tags.join(' · ')}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label="Next photo"
            color={COLORS.surface}
            isDisabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    backgroundColor: COLORS.text,
  },
  // The gallery's pages have z-indexes of their own, which must stay below the bars.
  gallery: { position: 'absolute', inset: 0, zIndex: 0 },
  bar: {
    padding: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: COLORS.photoOverlay,
  },
  texts: { flex: 1, alignItems: 'center' },
  caption: { textAlign: 'center' },
});
