import {
  CRACK_TYPE_LABELS,
  describePlanLocation,
  formatCalendarDate,
  formatCrackWidth,
  formatCrackWidthStatus,
  formatLength,
  getCrackLengthM,
  getItemCenter,
  listEarlierCrackWidths,
  listEarlierSurveys,
  type PlanItem,
  type SurveyContent,
} from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../../constants/theme';
import { useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Chip } from '../../common/Chip';
import { Figure, FigureRow } from '../../common/Figure';
import { Icon } from '../../common/Icon';
import { useShowOnPlan } from './useShowOnPlan';

interface CrackCardProps {
  crack: PlanItem;
  content: SurveyContent;
  surveys: readonly SurveyContent[];
}

export function CrackCard({ crack, content, surveys }: CrackCardProps): ReactElement {
  const units = useUnits();
  const showOnPlan = useShowOnPlan();
  const lengthM = getCrackLengthM(crack, content.plan);
  const earlier = listEarlierCrackWidths(crack, listEarlierSurveys(surveys, content.survey)).at(-1);
  return (
    <Card onPress={() => showOnPlan(crack)}>
      <View style={styles.header}>
        <Chip tone="danger" label={crack.label} />
        <View style={styles.titles}>
          <AppText variant="bodyStrong">
            {crack.crackType ? `${CRACK_TYPE_LABELS[crack.crackType]} crack` : 'Crack'}
          </AppText>
          <AppText variant="caption">{describePlanLocation(getItemCenter(crack), content)}</AppText>
        </View>
        <Icon name="map-marker-radius-outline" color={COLORS.selection} />
      </View>
      <FigureRow>
        <Figure label="Width" value={formatCrackWidthStatus(crack, units)} />
        {earlier && (
          <Figure
            label={`On ${formatCalendarDate(earlier.date)}`}
            value={formatCrackWidth(earlier.widthMm, units)}
          />
        )}
        {lengthM !== undefined && <Figure label="Length" value={formatLength(lengthM, units)} />}
      </FigureRow>
      {crack.text ? <AppText variant="secondary">{crack.text}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
