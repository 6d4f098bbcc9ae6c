import { formatCount, type ProjectContent } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useReplicaSelector } from '../../../services/hooks';
import { selectConflicts } from '../../../services/store/localWorkSelectors';
import { Button } from '../../common/Button';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { EmptyState } from '../../common/EmptyState';
import { Notice } from '../../common/Notice';
import { Screen } from '../../layout/Screen';
import { ConflictCard } from './ConflictCard';
import { useKeepCurrentVersions } from './useKeepCurrentVersions';

const PAGE_SIZE = 20;

export function ConflictsPage({ content }: { content: ProjectContent }): ReactElement {
  const navigation = useNavigation();
  const keepCurrentVersions = useKeepCurrentVersions();
  const conflicts = useReplicaSelector((state) => selectConflicts(state, content.project.id));
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [isConfirming, setIsConfirming] = useState(false);
  const headerProps = { title: 'Conflicts', subtitle: content.project.clientName };

  if (conflicts.length === 0) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon="check-circle-outline"
          title="No conflicts"
          message="There is nothing left to decide in this project."
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen {...headerProps}>
      <Notice message="Two devices changed the same thing. One version is current, and the other is kept here until you choose." />
      {conflicts.slice(0, shownCount).map((conflict, index) => (
        <ConflictCard
          key={`${conflict.copy.record.id}/${index}`}
          conflict={conflict}
          content={content}
        />
      ))}
      {conflicts.length > shownCount && (
        <Button
          label="Show more"
          variant="outlined"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {conflicts.length > 1 && (
        <Button
          label="Keep all current versions"
          variant="link"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Keep all current versions?"
          message={`This erases ${formatCount(conflicts.length, 'other version')} from this device.`}
          confirmLabel="Keep all current"
          onConfirm={() => keepCurrentVersions(conflicts)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
