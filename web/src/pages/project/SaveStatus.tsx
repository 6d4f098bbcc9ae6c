import { Badge, Button } from '@mantine/core';
import { mdiCloudAlertOutline, mdiCloudCheckOutline, mdiCloudUploadOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from '../../components/common/Icon';
import { Notice } from '../../components/common/Notice';
import type { Tone } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../services/store';
import { type SaveState, selectSaveState } from '../../services/sync/selectors';
import { retryPush } from '../../services/sync/syncSlice';

const BADGES: Record<SaveState, { label: string; tone: Tone; icon: string }> = {
  saved: { label: 'Saved', tone: 'success', icon: mdiCloudCheckOutline },
  saving: { label: 'Saving…', tone: 'warning', icon: mdiCloudUploadOutline },
  failed: { label: 'Not saved', tone: 'danger', icon: mdiCloudAlertOutline },
};

export function SaveStatus(): ReactElement {
  const { label, tone, icon } = BADGES[useAppSelector(selectSaveState)];
  return (
    <Badge
      role="status"
      aria-label="Save status"
      color={tone}
      leftSection={<Icon path={icon} sizePx={14} />}
    >
      {label}
    </Badge>
  );
}

export function SaveFailureNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const errorMessage = useAppSelector(({ sync }) => sync.pushErrorMessage);
  if (errorMessage === undefined) return null;
  return (
    <Notice
      tone="danger"
      message={`${errorMessage} Your edits are kept while this page stays open.`}
      action={
        <Button variant="white" color="danger" onClick={() => dispatch(retryPush())}>
          Retry
        </Button>
      }
    />
  );
}
