import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useCompanyData, useMember, useServices } from '../../../services/hooks';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { showErrorToast } from '../../common/toast';

export function CompanyRows(): ReactElement {
  const { sharing } = useAdapters();
  const { apiUrl } = useServices();
  const { company } = useCompanyData();
  const { role } = useMember();
  const openWebSite = (): void => {
    sharing.openUrl(apiUrl).catch(() => showErrorToast(`Open ${apiUrl} in a browser`));
  };
  return (
    <RowGroup title="Company">
      <ListRow
        icon="domain"
        title={company.name}
        subtitle={compact([company.address, company.phone]).join('\n') || undefined}
      />
      {company.reportFooter !== '' && (
        <ListRow icon="page-layout-footer" title="Report footer" subtitle={company.reportFooter} />
      )}
      {role === 'admin' && (
        <ListRow
          icon="open-in-new"
          title="Manage on the web"
          subtitle="Members, branding, symbols and equipment"
          onPress={openWebSite}
        />
      )}
    </RowGroup>
  );
}
