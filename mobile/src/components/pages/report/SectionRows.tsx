import {
  listReportSectionOptions,
  type ProjectContent,
  type ReportChoices,
  type ReportSection,
  toggleReportSection,
} from '@levelmark/core';
import type { ReactElement } from 'react';

import type { IconName } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { SwitchRow } from '../../common/SwitchRow';

const SECTION_ICONS: Record<ReportSection, IconName> = {
  plan: 'floor-plan',
  topo: 'texture',
  wallProfiles: 'chart-line',
  photos: 'image-multiple-outline',
  siteConditions: 'weather-pouring',
  disclaimer: 'shield-check-outline',
};

export interface ReportChoicesProps {
  content: ProjectContent;
  choices: ReportChoices;
  onChange: (choices: ReportChoices) => void;
}

export function SectionRows({ content, choices, onChange }: ReportChoicesProps): ReactElement {
  return (
    <RowGroup title="Sections">
      {listReportSectionOptions(content, choices).map(
        ({ section, label, isIncluded, isRequired, unavailableReason }) =>
          isRequired ? (
            <ListRow
              key={section}
              icon={SECTION_ICONS[section]}
              title={label}
              value="Always included"
            />
          ) : (
            <SwitchRow
              key={section}
              icon={SECTION_ICONS[section]}
              tone={unavailableReason === undefined ? 'brand' : 'neutral'}
              title={label}
              subtitle={unavailableReason}
              value={isIncluded}
              isDisabled={unavailableReason !== undefined}
              onValueChange={() => onChange(toggleReportSection(choices, section))}
            />
          ),
      )}
    </RowGroup>
  );
}
