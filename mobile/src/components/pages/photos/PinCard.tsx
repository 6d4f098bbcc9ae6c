import {
  describePinLocation,
  type PhotoPin,
  type PinPhoto,
  type SurveyContent,
} from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Chip } from '../../common/Chip';
import { ChipRow } from '../../common/ChipRow';
import { IconButton } from '../../common/IconButton';
import { PhotoGrid } from './PhotoGrid';
import { useShowOnPlan } from './useShowOnPlan';

interface PinCardProps {
  content: SurveyContent;
  pin: PhotoPin;
  photos: readonly PinPhoto[];
  onOpenPhoto: (mediaId: string) => void;
}

export function PinCard({ content, pin, photos, onOpenPhoto }: PinCardProps): ReactElement {
  const showOnPlan = useShowOnPlan();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.number}>
          <AppText
            variant="label"
            color={COLORS.surface}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {pin.pinNumber}
          </AppText>
        </View>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {pin.caption.trim() || `Photo pin ${pin.pinNumber}`}
          </AppText>
          <AppText variant="caption">{describePinLocation(pin, content)}</AppText>
        </View>
        <IconButton
          icon="map-marker-radius-outline"
          label={`Show pin ${pin.pinNumber} on the plan`}
          color={COLORS.selection}
          onPress={() => showOnPlan(pin)}
        />
      </View>
      {photos.length > 0 && <PhotoGrid photos={photos} onOpenPhoto={onOpenPhoto} />}
      {pin.tags.length > 0 && (
        <ChipRow>
          {pin.tags.map((tag) => (
            <Chip key={tag} label={tag} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -SPACING.sm, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: SPACING.xs,
    justifyContent: 'center',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.brand,
  },
  titles: { flex: 1 },
});
