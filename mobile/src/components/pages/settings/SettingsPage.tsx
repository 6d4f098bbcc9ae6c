import { DISCLAIMER_PARAGRAPHS, ROLE_LABELS } from '@levelmark/core';
import { useNavigation } from '@react-navigation/native';
import { capitalize } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useMember, useSetUnits, useUnits } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { ListRow } from '../../common/ListRow';
import { OptionSheet } from '../../common/OptionSheet';
import { RowGroup } from '../../common/RowGroup';
import { Sheet } from '../../common/Sheet';
import { Columns } from '../../layout/Columns';
import { Screen } from '../../layout/Screen';
import { useIsWideLayout } from '../../layout/useIsWideLayout';
import { useSyncSummary } from '../projects/useSyncSummary';
import { SignOutSheet } from '../sync/SignOutSheet';
import { CompanyRows } from './CompanyRows';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial', description: 'Feet and inches' },
  { value: 'metric', label: 'Metric', description: 'Meters and millimeters' },
] as const;

export function SettingsPage(): ReactElement {
  const navigation = useNavigation();
  const { deviceInfo } = useAdapters();
  const member = useMember();
  const units = useUnits();
  const setUnits = useSetUnits();
  const syncSummary = useSyncSummary();
  const isWideLayout = useIsWideLayout();
  const [openSheet, setOpenSheet] = useState<'units' | 'disclaimer' | 'signOut'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen title="Settings" hasBackButton={false} isFullWidth={isWideLayout}>
      <Columns isSideBySide={isWideLayout}>
        <>
          <RowGroup title="Account">
            <ListRow
              icon="account-outline"
              title={member.name}
              subtitle={`${ROLE_LABELS[member.role]} · ${member.email}`}
            />
          </RowGroup>
          <RowGroup title="This device">
            <ListRow
              icon="ruler"
              title="Units"
              value={capitalize(units)}
              onPress={() => setOpenSheet('units')}
            />
            <ListRow
              icon="cloud-sync-outline"
              title="Sync"
              subtitle={syncSummary}
              onPress={() => navigation.navigate('Sync')}
            />
            <ListRow
              icon="delete-restore"
              title="Recently deleted"
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          </RowGroup>
        </>
        <>
          <CompanyRows />
          <RowGroup title="About">
            <ListRow
              icon="shield-alert-outline"
              title="Disclaimer"
              subtitle="Verify on site. No engineering advice."
              onPress={() => setOpenSheet('disclaimer')}
            />
            <ListRow
              icon="information-outline"
              title="Version"
              subtitle={deviceInfo.description}
              value={deviceInfo.appVersion}
            />
          </RowGroup>
          <RowGroup>
            <ListRow
              icon="logout"
              tone="danger"
              title="Sign out"
              trailing={null}
              onPress={() => setOpenSheet('signOut')}
            />
          </RowGroup>
        </>
      </Columns>
      {openSheet === 'units' && (
        <OptionSheet
          title="Units"
          subtitle="For your screen. Reports use the company’s units."
          options={UNIT_OPTIONS}
          value={units}
          onChange={setUnits}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'disclaimer' && (
        <Sheet title="Disclaimer" onClose={closeSheet}>
          {DISCLAIMER_PARAGRAPHS.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Sheet>
      )}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </Screen>
  );
}
