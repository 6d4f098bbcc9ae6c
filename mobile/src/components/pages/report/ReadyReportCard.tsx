import {
  buildSurveyThumbnailScene,
  describeReportFile,
  formatElapsedTime,
  listSelectedSurveys,
  type ProjectContent,
  type Report,
} from '@levelmark/core';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useCompanyData } from '../../../services/hooks';
import { SceneView } from '../../canvas/SceneView';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { useNowMs } from '../../common/useNowMs';

const THUMBNAIL_SIZE = { widthPx: 64, heightPx: 64 };

interface ReadyReportCardProps {
  report: Report;
  content: ProjectContent;
  isLoading: boolean;
  onView: () => void;
}

export function ReadyReportCard({
  report,
  content,
  isLoading,
  onView,
}: ReadyReportCardProps): ReactElement {
  const { company } = useCompanyData();
  const nowMs = useNowMs();
  const survey = listSelectedSurveys(content, report.surveyIds).at(-1);
  const scene = useMemo(
    () => (survey ? buildSurveyThumbnailScene(survey, THUMBNAIL_SIZE, company) : []),
    [survey, company],
  );
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.thumbnail}>
        <SceneView scene={scene} size={THUMBNAIL_SIZE} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">Report ready</AppText>
        <AppText variant="caption">
          {describeReportFile(report, content)} · {formatElapsedTime(report.createdAt, nowMs)}
        </AppText>
      </View>
      <Button label="View" variant="link" isLoading={isLoading} onPress={onView} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { borderRadius: RADII.tile, backgroundColor: COLORS.background },
  text: { flex: 1 },
});
