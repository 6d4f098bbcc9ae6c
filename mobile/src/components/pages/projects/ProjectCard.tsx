import { formatCalendarDate, type Survey, type SurveyContent } from '@levelmark/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { type ProjectSummary, useLatestSurveyContent } from '../../../services/hooks';
import { SurveyThumbnail } from '../../canvas/SurveyThumbnail';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { useHasLargeText } from '../../layout/useHasLargeText';
import { SyncBadge } from '../sync/SyncBadge';

const THUMBNAIL_SIZE = { widthPx: 76, heightPx: 76 };

function describeLatestSurvey(
  survey: Survey | undefined,
  content: SurveyContent | undefined,
): string {
  if (!survey) return 'No survey yet';
  if (content?.readings.length === 0 && content.wallProfiles.length === 0) return 'No readings yet';
  return formatCalendarDate(survey.date);
}

interface ProjectCardProps extends ProjectSummary {
  isSelected: boolean;
  onOpen: (projectId: string) => void;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  surveys,
  syncState,
  isSelected,
  onOpen,
}: ProjectCardProps): ReactElement {
  const content = useLatestSurveyContent(project.id);
  const lineCount = useHasLargeText() ? 2 : 1;
  return (
    <Card onPress={() => onOpen(project.id)} style={[styles.card, isSelected && styles.selected]}>
      <View style={styles.thumbnail}>
        {content && content.plan.outline.length > 0 ? (
          <SurveyThumbnail content={content} size={THUMBNAIL_SIZE} />
        ) : (
          <Icon name="home-outline" size={32} color={COLORS.mutedLine} />
        )}
      </View>
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={lineCount}>
          {project.clientName}
        </AppText>
        <AppText variant="secondary" numberOfLines={lineCount}>
          {project.address || 'No address'}
        </AppText>
        <View style={styles.status}>
          <AppText variant="caption">{describeLatestSurvey(surveys.at(-1), content)}</AppText>
          <SyncBadge projectId={project.id} syncState={syncState} />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  selected: { boxShadow: `inset 0 0 0 2px ${COLORS.brand}` },
  thumbnail: {
    width: THUMBNAIL_SIZE.widthPx,
    height: THUMBNAIL_SIZE.heightPx,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: COLORS.background,
  },
  details: { flex: 1 },
  status: {
    marginTop: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
