import {
  createDefaultReportChoices,
  findReportChoicesError,
  findReportToShare,
  getReportChoices,
  isReportOutdated,
  type ProjectContent,
  type Report,
  type ReportChoices,
} from '@levelmark/core';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { ProgressBar } from '../../common/ProgressBar';
import { RowGroup } from '../../common/RowGroup';
import { Columns } from '../../layout/Columns';
import { DiscardGuard } from '../../layout/DiscardGuard';
import { Screen } from '../../layout/Screen';
import { ScrollContent } from '../../layout/ScrollContent';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { DraftSurveysNotice } from './DraftSurveysNotice';
import { MessageRow } from './MessageRow';
import { MissingImagesSheet } from './MissingImagesSheet';
import { ReadyReportCard } from './ReadyReportCard';
import { ReportRow } from './ReportRow';
import { ReportSurveyCard } from './ReportSurveyCard';
import { SectionRows } from './SectionRows';
import { ShareLinkSheet } from './ShareLinkSheet';
import { StatusPanel } from './StatusPanel';
import { SurveysRow } from './SurveysRow';
import { useReportActions } from './useReportActions';
import { useReportGenerator } from './useReportGenerator';

export function ReportPage({ content }: { content: ProjectContent }): ReactElement {
  const isWideLayout = useIsWideLayout();
  // The report that `choices` produced. A change of choices clears it.
  const [generatedReport, setGeneratedReport] = useState(() => findReportToShare(content));
  const [choices, setChoices] = useState(() =>
    generatedReport
      ? getReportChoices(generatedReport, content)
      : createDefaultReportChoices(content),
  );
  const [sharedReport, setSharedReport] = useState<Report>();
  const { state, generateReport, cancelReport } = useReportGenerator(content, setGeneratedReport);
  const { isLoadingFile, viewReport, exportReport, revokeLink } = useReportActions(content);
  const readyReport = useMemo(
    () =>
      generatedReport && !isReportOutdated(generatedReport, content) ? generatedReport : undefined,
    [generatedReport, content],
  );
  const problem = findReportChoicesError(content, choices);

  function changeChoices(nextChoices: ReportChoices): void {
    cancelReport();
    setGeneratedReport(undefined);
    setChoices(nextChoices);
  }

  function regenerateReport(report: Report): void {
    const reportChoices = getReportChoices(report, content);
    changeChoices(reportChoices);
    if (findReportChoicesError(content, reportChoices) === null) void generateReport(reportChoices);
  }

  function renderStatus(): ReactNode {
    if (state.status === 'running') {
      return (
        <>
          <AppText variant="bodyStrong">{state.step}</AppText>
          <ProgressBar label="Generating the report" fraction={state.fraction} />
        </>
      );
    }
    if (state.status === 'failed')
      return <Notice tone="danger" title="Couldn’t make the PDF" message={state.message} />;
    if (readyReport)
      return (
        <ReadyReportCard
          report={readyReport}
          content={content}
          isLoading={isLoadingFile}
          onView={() => viewReport(readyReport)}
        />
      );
    if (isLoadingFile) return <Notice icon="cloud-download-outline" message="Getting the report" />;
    return problem !== null && <Notice message={problem} />;
  }

  function renderActions(): ReactNode {
    if (state.status === 'running')
      return <Button label="Cancel" variant="outlined" onPress={cancelReport} />;
    if (!readyReport)
      return (
        <Button
          label="Generate PDF"
          icon="file-document-outline"
          isDisabled={problem !== null}
          onPress={() => void generateReport(choices)}
        />
      );
    return (
      <>
        <Button
          label="Export PDF"
          icon="tray-arrow-up"
          variant="outlined"
          onPress={() => exportReport(readyReport)}
        />
        <Button
          label="Share link"
          icon="link-variant"
          onPress={() => setSharedReport(readyReport)}
        />
      </>
    );
  }

  return (
    <Screen
      title="Report"
      subtitle={content.project.clientName}
      isScrollable={false}
      footer={renderActions()}
    >
      <ScrollContent isFullWidth={isWideLayout}>
        <Columns isSideBySide={isWideLayout}>
          <>
            {state.status === 'idle' && !readyReport && problem === null && (
              <DraftSurveysNotice content={content} choices={choices} />
            )}
            <RowGroup>
              <SurveysRow content={content} choices={choices} onChange={changeChoices} />
              <MessageRow
                message={choices.message}
                onChange={(message) => changeChoices({ ...choices, message })}
              />
            </RowGroup>
            <SectionRows content={content} choices={choices} onChange={changeChoices} />
          </>
          <>
            {isWideLayout && <ReportSurveyCard content={content} choices={choices} />}
            {content.reports.length > 0 && (
              <RowGroup title="Generated reports">
                {[...content.reports].reverse().map((report) => (
                  <ReportRow
                    key={report.id}
                    report={report}
                    content={content}
                    onView={() => viewReport(report)}
                    onExport={() => exportReport(report)}
                    onShare={() => setSharedReport(report)}
                    onRevoke={() => void revokeLink(report)}
                    onRegenerate={() => regenerateReport(report)}
                  />
                ))}
              </RowGroup>
            )}
          </>
        </Columns>
      </ScrollContent>
      <StatusPanel>{renderStatus()}</StatusPanel>
      <DiscardGuard hasChanges={!generatedReport && choices.message.trim() !== ''} />
      {state.status === 'imagesMissing' && (
        <MissingImagesSheet
          images={state.images}
          onRetry={() => void generateReport(choices)}
          onContinue={state.resume}
          onClose={cancelReport}
        />
      )}
      {sharedReport && (
        <ShareLinkSheet
          report={sharedReport}
          content={content}
          onExport={() => exportReport(sharedReport)}
          onClose={() => setSharedReport(undefined)}
        />
      )}
    </Screen>
  );
}
