import { Button, Group, Switch } from '@mantine/core';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/common/Notice';

interface UnderlayControlsProps {
  /** Undefined until the phone has uploaded the image. */
  url: string | undefined;
  isVisible: boolean;
  onVisibleChange: (isVisible: boolean) => void;
}

export function UnderlayControls({
  url,
  isVisible,
  onVisibleChange,
}: UnderlayControlsProps): ReactElement {
  if (url === undefined)
    return <Notice tone="warning" message="The phone has not uploaded this plan’s underlay yet." />;
  return (
    <Group justify="space-between" gap={0}>
      <Switch
        label="Show underlay"
        withThumbIndicator={false}
        checked={isVisible}
        onChange={(event) => onVisibleChange(event.currentTarget.checked)}
      />
      <Button component="a" href={url} target="_blank" variant="subtle" px="sm" mr={-12}>
        Open image
      </Button>
    </Group>
  );
}
