import { formatTimestamp, type Member, type PasswordLink } from '@levelmark/core';
import { Button, Modal, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { CopyField } from '../../components/common/CopyField';

interface PasswordLinkModalProps {
  member: Member;
  link: PasswordLink;
  onClose: () => void;
}

export function PasswordLinkModal({ member, link, onClose }: PasswordLinkModalProps): ReactElement {
  const linkName = link.purpose === 'invitation' ? 'Invitation' : 'Password reset';
  return (
    <Modal opened size={540} title={`${linkName} for ${member.name}`} onClose={onClose}>
      <Stack>
        <Text size="sm">
          {link.isMailed
            ? `We emailed this link to ${member.email}. You can also send it yourself.`
            : `No email was sent. Copy this link and send it to ${member.email}.`}
        </Text>
        <CopyField label="One-time link" url={link.url} />
        <Text size="sm" c="dimmed">
          It works once, until {formatTimestamp(link.expiresAt, "MMM d 'at' h:mm a")}.
        </Text>
        <Button ml="auto" onClick={onClose}>
          Done
        </Button>
      </Stack>
    </Modal>
  );
}
