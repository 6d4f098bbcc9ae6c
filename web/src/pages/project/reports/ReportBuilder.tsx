import {
  createDefaultReportChoices,
  describeReportPhotos,
  findReportChoicesError,
  formatSurveyLabel,
  getReportChoices,
  LIMITS,
  listReportPhotos,
  listReportSectionOptions,
  type ProjectContent,
  type ReportChoices,
  toggleReportSection,
} from '@levelmark/core';
import {
  Button,
  Card,
  Center,
  Checkbox,
  Divider,
  Group,
  Stack,
  Switch,
  Text,
  Textarea,
  Title,
} from '@mantine/core';
import { mdiFileDocumentOutline, mdiShieldCheckOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { ErrorAlert } from '../../../components/common/ErrorAlert';
import { Icon } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import { showSuccessToast } from '../../../components/common/toasts';
import { useGenerateReportMutation } from '../../../services/api/reportsApi';
import { useAppSelector } from '../../../services/store';
import { selectSaveState } from '../../../services/sync/selectors';

/** Starts from the default surveys, with the sections and message of the latest report. */
function createInitialChoices(projectContent: ProjectContent): ReportChoices {
  const defaults = createDefaultReportChoices(projectContent);
  const latestReport = projectContent.reports.at(-1);
  return latestReport
    ? { ...getReportChoices(latestReport, projectContent), surveyIds: defaults.surveyIds }
    : defaults;
}

export function ReportBuilder({
  projectContent,
}: {
  projectContent: ProjectContent;
}): ReactElement {
  const [choices, setChoices] = useState(() => createInitialChoices(projectContent));
  const [generateReport, request] = useGenerateReportMutation();
  const isSaved = useAppSelector(selectSaveState) === 'saved';
  const problem = isSaved
    ? findReportChoicesError(projectContent, choices)
    : 'Your edits must be saved first.';
  const uploadedIds = new Set(
    projectContent.media.filter(({ remoteUrl }) => remoteUrl).map(({ id }) => id),
  );
  const missingPhotos = listReportPhotos(projectContent, choices).filter(
    ({ mediaId }) => !uploadedIds.has(mediaId),
  );

  async function submitChoices(): Promise<void> {
    const { error } = await generateReport({ projectId: projectContent.project.id, choices });
    if (!error) showSuccessToast('Report ready');
  }

  return (
    <Card w={{ md: 370 }}>
      <Stack>
        <Title order={2}>New report</Title>
        <Checkbox.Group
          label="Surveys"
          value={choices.surveyIds}
          onChange={(surveyIds) => setChoices({ ...choices, surveyIds })}
        >
          <Stack gap="sm" mt={4}>
            {projectContent.surveys.toReversed().map(({ survey }) => (
              <Checkbox key={survey.id} value={survey.id} label={formatSurveyLabel(survey)} />
            ))}
          </Stack>
        </Checkbox.Group>
        <Divider />
        {listReportSectionOptions(projectContent, choices).map(
          ({ section, label, isIncluded, isRequired, unavailableReason }) => (
            <Group key={section} justify="space-between" gap={4}>
              {isRequired ? (
                <Group gap="sm">
                  <Center w={38} c="brand">
                    <Icon path={mdiShieldCheckOutline} />
                  </Center>
                  <Text size="sm">{label}</Text>
                </Group>
              ) : (
                <Switch
                  label={label}
                  withThumbIndicator={false}
                  checked={isIncluded}
                  disabled={unavailableReason !== undefined}
                  onChange={() => setChoices(toggleReportSection(choices, section))}
                />
              )}
              <Text size="xs" c="dimmed">
                {isRequired ? 'Always included' : unavailableReason}
              </Text>
            </Group>
          ),
        )}
        <Divider />
        <Textarea
          label="Message to the homeowner"
          autosize
          minRows={2}
          maxRows={8}
          maxLength={LIMITS.textLength}
          value={choices.message}
          onChange={(event) => setChoices({ ...choices, message: event.currentTarget.value })}
        />
        {missingPhotos.length > 0 && (
          <Notice
            tone="warning"
            message={`The report will lack ${describeReportPhotos(missingPhotos)}, which a phone has not uploaded yet.`}
          />
        )}
        {problem && <Notice tone="warning" message={problem} />}
        <ErrorAlert error={request.error} />
        <Button
          disabled={problem !== null}
          loading={request.isLoading}
          leftSection={<Icon path={mdiFileDocumentOutline} />}
          onClick={() => void submitChoices()}
        >
          Generate PDF
        </Button>
      </Stack>
    </Card>
  );
}
