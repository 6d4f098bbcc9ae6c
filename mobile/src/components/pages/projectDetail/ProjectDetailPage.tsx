import {
  formatCount,
  getReportLinkState,
  listCracks,
  countSurveyPhotos,
  type ProjectContent,
  summarizeSiteConditions,
  type SurveyContent,
} from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useProjectSyncState } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { RowGroup } from '../../common/RowGroup';
import { Section } from '../../common/Section';
import { useNowMs } from '../../common/useNowMs';
import { Columns } from '../../layout/Columns';
import { Screen } from '../../layout/Screen';
import { useCanFitThreeColumns } from '../../layout/useCanFitThreeColumns';
import { useFocusedValue } from '../../layout/useFocusedValue';
import { NewSurveySheet } from '../newSurvey/NewSurveySheet';
import { ProjectMenu } from './ProjectMenu';
import { EarlierSurveysSection, LatestSurveySection } from './SurveySections';

/** A crack that follow-up surveys measure again counts once. */
function describeMarkup(surveys: readonly SurveyContent[]): string {
  const cracks = surveys.flatMap(({ planItems }) => listCracks(planItems));
  const crackCount = new Set(cracks.map((crack) => crack.originalCrackId ?? crack.id)).size;
  const photoCount = sumBy(surveys, countSurveyPhotos);
  if (photoCount + crackCount === 0) return 'None yet';
  return `${formatCount(photoCount, 'photo')} · ${formatCount(crackCount, 'crack')}`;
}

interface ProjectDetailPageProps {
  content: ProjectContent;
  hasBackButton?: boolean;
  onDeleted?: () => void;
}

export function ProjectDetailPage({
  hasBackButton,
  onDeleted,
  ...props
}: ProjectDetailPageProps): ReactElement {
  const navigation = useNavigation();
  const content = useFocusedValue(props.content);
  const { project, surveys } = content;
  const routeParams = { projectId: project.id };
  const syncState = useProjectSyncState(project.id);
  const nowMs = useNowMs();
  // The list of projects takes the first column.
  const hasColumns = useCanFitThreeColumns();
  const [isNewSurveyOpen, setIsNewSurveyOpen] = useState(false);
  const latestReport = content.reports.at(-1);
  const openReport = (): void => navigation.navigate('Report', routeParams);

  return (
    <Screen
      title={project.clientName}
      subtitle={project.address || undefined}
      hasBackButton={hasBackButton}
      isFullWidth={hasColumns}
      headerActions={<ProjectMenu project={project} onDeleted={onDeleted} />}
      footer={
        <>
          <Button
            label="New survey"
            icon="plus"
            variant="outlined"
            onPress={() => setIsNewSurveyOpen(true)}
          />
          <Button label="Report" icon="file-document-outline" onPress={openReport} />
        </>
      }
    >
      {syncState === 'conflict' && (
        <Notice
          tone="danger"
          title="Conflicting edits"
          message="Both versions are kept until you choose."
          action={{ label: 'Review', onPress: () => navigation.navigate('Conflicts', routeParams) }}
        />
      )}
      {latestReport && getReportLinkState(latestReport, nowMs) === 'notShared' && (
        <Notice
          tone="warning"
          icon="link-variant"
          message="Report not shared yet"
          action={{ label: 'Share', onPress: openReport }}
        />
      )}
      <Columns isSideBySide={hasColumns}>
        <LatestSurveySection surveys={surveys} />
        <>
          <EarlierSurveysSection surveys={surveys} />
          <RowGroup title="Property">
            <ListRow
              icon="weather-pouring"
              title="Site conditions"
              subtitle={summarizeSiteConditions(content)}
              onPress={() => navigation.navigate('SiteConditions', routeParams)}
            />
            <ListRow
              icon="image-multiple-outline"
              title="Photos and cracks"
              subtitle={describeMarkup(surveys)}
              onPress={() => navigation.navigate('PhotosAndCracks', routeParams)}
            />
          </RowGroup>
          {project.notes !== '' && (
            <Section title="Notes">
              <Card>
                <AppText selectable>{project.notes}</AppText>
              </Card>
            </Section>
          )}
        </>
      </Columns>
      {isNewSurveyOpen && (
        <NewSurveySheet projectContent={content} onClose={() => setIsNewSurveyOpen(false)} />
      )}
    </Screen>
  );
}
