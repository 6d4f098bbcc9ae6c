import type { Survey } from '@levelmark/core';
import { type ReactElement, useState } from 'react';

import { useSaveRecords } from '../../../services/hooks';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { AreaNameSheet } from '../surveyDetails/AreaNameSheet';

/** Shows the area name that a project's only survey was given by default, and renames it. */
export function FirstAreaRow({ survey }: { survey: Survey }): ReactElement {
  const saveRecords = useSaveRecords();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="floor-plan"
          title="Area to survey"
          value={survey.areaName}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <AreaNameSheet
          initialName={survey.areaName}
          onChange={(areaName) => saveRecords([{ ...survey, areaName }])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
