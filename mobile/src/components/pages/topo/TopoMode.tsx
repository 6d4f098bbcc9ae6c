import {
  buildSurveyTopo,
  compareSurveys,
  formatCalendarDate,
  formatComparisonPeriod,
  formatCount,
  listEarlierSurveys,
  summarizeSurvey,
} from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { useCompanyData, useUnits } from '../../../services/hooks';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { PanelList } from '../../layout/PanelList';
import { useIsShortWindow } from '../../layout/useIsShortWindow';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useWorkspace } from '../workspace/useWorkspace';
import { WorkspaceLayout } from '../workspace/WorkspaceLayout';
import { ComparisonPanel, type ComparisonView } from './ComparisonPanel';
import { EarlierSurveySheet } from './EarlierSurveySheet';
import { LayerSwitches } from './LayerSwitches';
import { SectionPanel } from './SectionPanel';
import { TooFewReadings } from './TooFewReadings';
import { TopoCanvas } from './TopoCanvas';
import { TopoSummary } from './TopoSummary';
import { useSectionTool } from './useSectionTool';

export function TopoMode(): ReactElement {
  const { content, projectContent, topoLayers } = useWorkspace();
  const { company } = useCompanyData();
  const units = useUnits();
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const isShortWindow = useIsShortWindow();
  const [openSheet, setOpenSheet] = useState<'layers' | 'earlierSurvey'>();
  const [earlierSurveyId, setEarlierSurveyId] = useState<string>();
  const [view, setView] = useState<ComparisonView>('change');

  const earlierSurveys = useMemo(
    () => listEarlierSurveys(projectContent.surveys, content.survey),
    [projectContent.surveys, content.survey],
  );
  const surveyTopo = useMemo(() => buildSurveyTopo(content, company), [content, company]);
  const comparison = useMemo(() => {
    const earlier = earlierSurveys.find(({ survey }) => survey.id === earlierSurveyId);
    return earlier && compareSurveys(earlier, content, company);
  }, [earlierSurveys, earlierSurveyId, content, company]);
  const { readingCount } = useMemo(() => summarizeSurvey(content, units), [content, units]);
  const sectionTool = useSectionTool(surveyTopo);

  const topo = comparison?.[view] ?? comparison?.later ?? surveyTopo;
  const hasCanvas = surveyTopo.map !== undefined || comparison !== undefined;
  const chooseEarlierSurvey = (): void => setOpenSheet('earlierSurvey');
  const closeSheet = (): void => setOpenSheet(undefined);
  const startComparison = (): void => {
    setView('change');
    if (earlierSurveys.length === 1) setEarlierSurveyId(earlierSurveys[0]?.survey.id);
    else chooseEarlierSurvey();
  };

  const formatSubtitle = (): string => {
    const date = formatCalendarDate(topo.content.survey.date);
    if (!comparison) return `${date} · ${formatCount(readingCount, 'reading')}`;
    return topo.kind === 'change' ? formatComparisonPeriod(comparison) : `Elevations on ${date}`;
  };

  const reportButton = (
    <Button
      variant="outlined"
      icon="file-document-outline"
      label="Make the report"
      onPress={() => navigation.navigate('Report', { projectId: content.survey.projectId })}
    />
  );

  const renderPanel = (): ReactElement => {
    if (comparison)
      return (
        <ComparisonPanel
          comparison={comparison}
          view={view}
          onViewChange={setView}
          onChooseSurvey={chooseEarlierSurvey}
          onClose={() => setEarlierSurveyId(undefined)}
        />
      );
    if (sectionTool.isActive)
      return <SectionPanel section={sectionTool.section} onClose={sectionTool.toggleActive} />;
    return (
      <>
        <TopoSummary topo={surveyTopo} />
        {earlierSurveys.length > 0 ? (
          <Button
            variant="outlined"
            icon="compare-horizontal"
            label="Compare with an earlier survey"
            onPress={startComparison}
          />
        ) : (
          !isWideLayout && reportButton
        )}
      </>
    );
  };

  return (
    <WorkspaceLayout
      subtitle={formatSubtitle()}
      isModeSwitchHidden={isShortWindow && (comparison !== undefined || sectionTool.isActive)}
      headerActions={
        hasCanvas &&
        !isWideLayout && (
          <IconButton icon="layers-outline" label="Layers" onPress={() => setOpenSheet('layers')} />
        )
      }
      panel={
        hasCanvas && (
          <>
            {renderPanel()}
            {isWideLayout && (
              <>
                <PanelList title="Layers">
                  <LayerSwitches />
                </PanelList>
                {reportButton}
              </>
            )}
          </>
        )
      }
    >
      {hasCanvas ? (
        <TopoCanvas
          topo={topo}
          layers={topoLayers}
          sectionTool={comparison ? undefined : sectionTool}
        />
      ) : (
        <TooFewReadings
          mappedCount={surveyTopo.points.length}
          excludedCount={readingCount - surveyTopo.points.length}
          onCompare={
            earlierSurveys.length > 0 && content.readings.length > 0 ? startComparison : undefined
          }
        />
      )}
      {openSheet === 'layers' && (
        <Sheet title="Layers" onClose={closeSheet}>
          <RowGroup>
            <LayerSwitches />
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'earlierSurvey' && (
        <EarlierSurveySheet
          surveys={earlierSurveys}
          surveyId={earlierSurveyId}
          onChange={setEarlierSurveyId}
          onClose={closeSheet}
        />
      )}
    </WorkspaceLayout>
  );
}
