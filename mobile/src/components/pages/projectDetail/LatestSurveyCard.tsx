import {
  formatSurveyContents,
  listRangeFigures,
  summarizeSurvey,
  type SurveyContent,
} from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { SurveyThumbnail } from '../../canvas/SurveyThumbnail';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Figure } from '../../common/Figure';
import { Icon } from '../../common/Icon';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { SurveyMap } from './SurveyMap';
import { SurveyStatusChip } from './SurveyStatusChip';

const THUMBNAIL_SIZE = { widthPx: 184, heightPx: 196 };

interface LatestSurveyCardProps {
  title: string;
  content: SurveyContent;
  onPress: () => void;
}

export function LatestSurveyCard({ title, content, onPress }: LatestSurveyCardProps): ReactElement {
  const units = useUnits();
  const isWideLayout = useIsWideLayout();
  const summary = summarizeSurvey(content, units);
  const { range } = summary;
  const hasOutline = content.plan.outline.length > 0;
  return (
    <Card accessibilityLabel={`Open survey, ${title}`} onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption">{formatSurveyContents(summary)}</AppText>
        </View>
        <SurveyStatusChip status={content.survey.status} />
      </View>
      {!hasOutline && (
        <View style={styles.start}>
          <Icon name="vector-polygon" size={40} color={COLORS.brand} />
          <AppText variant="bodyStrong" color={COLORS.brand} style={styles.startText}>
            Start with the outline
          </AppText>
          <AppText variant="secondary" style={styles.startText}>
            Tap to draw the house
          </AppText>
        </View>
      )}
      {hasOutline && isWideLayout && <SurveyMap content={content} />}
      {hasOutline && !isWideLayout && (
        <View style={[styles.row, styles.results]}>
          <SurveyThumbnail content={content} size={THUMBNAIL_SIZE} />
          {range && (
            <View style={styles.figures}>
              {listRangeFigures(range, units).map((figure) => (
                <Figure key={figure.label} {...figure} />
              ))}
            </View>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1 },
  results: { flexWrap: 'wrap', justifyContent: 'space-around' },
  figures: { gap: SPACING.lg },
  start: {
    padding: SPACING.xxl,
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.brandTint,
  },
  startText: { textAlign: 'center' },
});
