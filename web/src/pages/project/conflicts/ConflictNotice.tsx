import { formatCount, type ProjectContent } from '@levelmark/core';
import { Button, Modal, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/common/Notice';
import { useAppSelector } from '../../../services/store';
import type { ConflictCopy } from '../../../services/sync/syncState';
import { ConflictVersions } from './ConflictVersions';

export function ConflictNotice({
  projectContent,
}: {
  projectContent: ProjectContent;
}): ReactElement | null {
  const allCopies = useAppSelector(({ sync }) => sync.conflictCopies);
  const copies = allCopies.filter(({ record }) => record.projectId === projectContent.project.id);
  return copies.length > 0 ? (
    <ConflictReview copies={copies} projectContent={projectContent} />
  ) : null;
}

interface ConflictReviewProps {
  copies: readonly ConflictCopy[];
  projectContent: ProjectContent;
}

function ConflictReview({ copies, projectContent }: ConflictReviewProps): ReactElement {
  const [isOpen, modal] = useDisclosure();
  return (
    <>
      <Notice
        tone="danger"
        message={`${formatCount(copies.length, 'conflict')} to review. Both versions are kept until you choose.`}
        action={
          <Button variant="white" color="danger" onClick={modal.open}>
            Review
          </Button>
        }
      />
      <Modal opened={isOpen} size={720} title="Conflicts" onClose={modal.close}>
        <Stack gap="xl">
          {copies.map((copy) => (
            <ConflictVersions key={copy.changeId} copy={copy} projectContent={projectContent} />
          ))}
        </Stack>
      </Modal>
    </>
  );
}
