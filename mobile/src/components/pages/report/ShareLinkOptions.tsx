import {
  buildShareEmailUrl,
  buildShareMessage,
  formatTimestamp,
  type Project,
  type ShareResponse,
} from '@levelmark/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../../constants/theme';
import { useAdapters } from '../../../services/adapters/AdaptersContext';
import { useCompanyData } from '../../../services/hooks';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { showErrorToast, showToast } from '../../common/toast';

interface ShareLinkOptionsProps {
  project: Project;
  link: ShareResponse;
}

export function ShareLinkOptions({ project, link }: ShareLinkOptionsProps): ReactElement {
  const { sharing } = useAdapters();
  const { company } = useCompanyData();
  const details = { project, company, link };

  function sendLink(): void {
    sharing
      .shareText(buildShareMessage(details))
      .catch(() => showErrorToast('Couldn’t open sharing. Copy the link instead.'));
  }

  function emailLink(): void {
    sharing
      .openUrl(buildShareEmailUrl(details))
      .catch(() => showErrorToast('No email app is set up. Copy the link instead.'));
  }

  function copyLink(): void {
    sharing
      .copyText(link.url)
      .then(() => showToast('Link copied'))
      .catch(() => showErrorToast('Couldn’t copy the link.'));
  }

  return (
    <>
      <Card style={styles.link}>
        <AppText selectable variant="label" color={COLORS.brand}>
          {link.url}
        </AppText>
        <AppText variant="caption">
          Anyone with this link can open the report until {formatTimestamp(link.shareExpiresAt)}.
        </AppText>
      </Card>
      <RowGroup>
        <ListRow
          icon="email-outline"
          title="Email the homeowner"
          subtitle={project.homeownerEmail ?? 'You’ll type the address in your email app'}
          trailing={null}
          onPress={emailLink}
        />
        <ListRow
          icon="message-text-outline"
          title="Send by text or another app"
          trailing={null}
          onPress={sendLink}
        />
        <ListRow icon="content-copy" title="Copy link" trailing={null} onPress={copyLink} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  link: { gap: SPACING.xs, backgroundColor: COLORS.brandTint },
});
