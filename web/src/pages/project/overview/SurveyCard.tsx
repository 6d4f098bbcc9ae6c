import {
  buildSurveyThumbnailScene,
  formatCalendarDate,
  formatElevation,
  formatSurveyContents,
  hasOutline,
  listRangeFigures,
  PALETTE,
  summarizeSurvey,
  SURVEY_STATUS_LABELS,
  type SurveyContent,
  type TopoFigure,
  type UnitSystem,
} from '@levelmark/core';
import { Badge, Button, Card, Center, Group, Stack, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiFloorPlan } from '@mdi/js';
import { compact, maxBy } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { Link } from 'react-router';
import { SceneImage } from '../../../components/canvas/SceneImage';
import { FigureRow } from '../../../components/common/FigureRow';
import { Icon } from '../../../components/common/Icon';
import { useSession } from '../../../services/SessionContext';
import { SurveyDetailsModal } from './SurveyDetailsModal';

const THUMBNAIL_SIZE = { widthPx: 128, heightPx: 128 };

function listWallFigures({ wallProfiles }: SurveyContent, units: UnitSystem): TopoFigure[] {
  const valuesMm = wallProfiles.flatMap(({ stations }) => stations.map(({ valueMm }) => valueMm));
  const largestMm = maxBy(valuesMm, Math.abs);
  if (largestMm === undefined) return [];
  return [{ label: 'Largest wall reading', value: formatElevation(largestMm, units) }];
}

export function SurveyCard({ content }: { content: SurveyContent }): ReactElement {
  const { company, members, equipment } = useSession();
  const { survey } = content;
  const [isEditing, detailsModal] = useDisclosure();
  const thumbnail = useMemo(
    () => buildSurveyThumbnailScene(content, THUMBNAIL_SIZE, company),
    [content, company],
  );
  const summary = summarizeSurvey(content, company.units);
  const figures = summary.range
    ? listRangeFigures(summary.range, company.units)
    : listWallFigures(content, company.units);
  const date = formatCalendarDate(survey.date);
  const details = compact([
    survey.areaName,
    formatSurveyContents(summary),
    members.find(({ id }) => id === survey.technicianId)?.name,
    equipment.find(({ id }) => id === survey.equipmentId)?.name,
  ]);

  return (
    <Card>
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
          {figures.length > 0 && <FigureRow figures={figures} />}
        </Stack>
        <Group gap="xs">
          <Button
            component={Link}
            to={`../plan?survey=${survey.id}`}
            variant="default"
            aria-label={`Open survey of ${date}`}
          >
            Open survey
          </Button>
          <Button
            variant="subtle"
            px="sm"
            aria-label={`Edit details of survey of ${date}`}
            onClick={detailsModal.open}
          >
            Edit details
          </Button>
        </Group>
      </Group>
      {isEditing && <SurveyDetailsModal survey={survey} onClose={detailsModal.close} />}
    </Card>
  );
}
