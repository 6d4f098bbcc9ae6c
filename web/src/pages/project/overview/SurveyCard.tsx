import {
  buildSurveyThumbnailScene,
  formatCalendarDate,
  formatSurveyContents,
  hasOutline,
  listRangeFigures,
  PALETTE,
  summarizeSurvey,
  SURVEY_STATUS_LABELS,
  type SurveyContent,
} from '@levelmark/core';
import { Badge, Button, Card, Center, Group, Stack, Text, Title } from '@mantine/core';
import { mdiFloorPlan } from '@mdi/js';
import { compact } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { Link } from 'react-router';
import { SceneImage } from '../../../components/canvas/SceneImage';
import { FigureRow } from '../../../components/common/FigureRow';
import { Icon } from '../../../components/common/Icon';
import { useSession } from '../../../services/SessionContext';

const THUMBNAIL_SIZE = { widthPx: 136, heightPx: 136 };

export function SurveyCard({ content }: { content: SurveyContent }): ReactElement {
  const { company, members, equipment } = useSession();
  const { survey } = content;
  const thumbnail = useMemo(
    () => buildSurveyThumbnailScene(content, THUMBNAIL_SIZE, company),
    [content, company],
  );
  const summary = summarizeSurvey(content, company.units);
  const date = formatCalendarDate(survey.date);
  const details = compact([
    survey.areaName,
    formatSurveyContents(summary),
    members.find(({ id }) => id === survey.technicianId)?.name,
    equipment.find(({ id }) => id === survey.equipmentId)?.name,
  ]);

  return (
    <Card p="md">
      <Group gap="lg">
        <Center
          w={THUMBNAIL_SIZE.widthPx}
          h={THUMBNAIL_SIZE.heightPx}
          bg={PALETTE.background}
          c="dimmed"
          bdrs="md"
          visibleFrom="xs"
        >
          {hasOutline(content) ? (
            <SceneImage scene={thumbnail} size={THUMBNAIL_SIZE} label={`Floor on ${date}`} />
          ) : (
            <Icon path={mdiFloorPlan} sizePx={40} />
          )}
        </Center>
        <Stack gap="sm" flex="1 1 280px">
          <div>
            <Group gap="xs">
              <Title order={2}>Survey of {date}</Title>
              <Badge color={survey.status === 'complete' ? 'success' : 'neutral'}>
                {SURVEY_STATUS_LABELS[survey.status]}
              </Badge>
            </Group>
            <Text size="sm" c="dimmed" mt={2}>
              {details.join(' · ')}
            </Text>
          </div>
          {summary.range && <FigureRow figures={listRangeFigures(summary.range, company.units)} />}
        </Stack>
        <Button
          component={Link}
          to={`../plan?survey=${survey.id}`}
          variant="default"
          aria-label={`Open survey of ${date}`}
        >
          Open survey
        </Button>
      </Group>
    </Card>
  );
}
