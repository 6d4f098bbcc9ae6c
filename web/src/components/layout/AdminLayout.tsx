import { Card, Flex, Stack } from '@mantine/core';
import {
  mdiAccountMultipleOutline,
  mdiLockOutline,
  mdiPaletteOutline,
  mdiRulerSquare,
  mdiShapeOutline,
  mdiSpiritLevel,
  mdiTrayArrowDown,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';

import { useSession } from '../../services/SessionContext';
import { EmptyState } from '../common/EmptyState';
import { ProjectsLinkButton } from './ProjectsLinkButton';
import { type Section, SectionNav } from './SectionNav';

const SECTIONS: Section[] = [
  { path: 'members', label: 'Members', icon: mdiAccountMultipleOutline },
  { path: 'branding', label: 'Branding', icon: mdiPaletteOutline },
  { path: 'drawing-defaults', label: 'Drawing defaults', icon: mdiRulerSquare },
  { path: 'symbols', label: 'Symbols', icon: mdiShapeOutline },
  { path: 'equipment', label: 'Equipment', icon: mdiSpiritLevel },
  { path: 'export', label: 'Export', icon: mdiTrayArrowDown },
];

export function AdminLayout(): ReactElement {
  const { member } = useSession();
  if (member.role !== 'admin') {
    return (
      <Card>
        <EmptyState
          icon={mdiLockOutline}
          title="Only admins can open company settings"
          description="Ask an admin of your company to make the change, or to change your role."
          action={<ProjectsLinkButton />}
        />
      </Card>
    );
  }
  return (
    <Flex direction={{ base: 'column', md: 'row' }} gap={{ base: 'lg', md: 'xl' }}>
      <SectionNav label="Company settings" sections={SECTIONS} isVertical />
      <Stack flex={1} miw={0} gap="lg">
        <Outlet />
      </Stack>
    </Flex>
  );
}
