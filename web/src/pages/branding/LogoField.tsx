import { PALETTE } from '@levelmark/core';
import { Button, Center, FileButton, Group, Image, Stack, Text } from '@mantine/core';
import { type ReactElement, useRef } from 'react';
import { confirmAction } from '../../components/common/confirmAction';
import { showResultToast } from '../../components/common/toasts';
import { useRemoveLogoMutation, useUploadLogoMutation } from '../../services/api/companyApi';

export function LogoField({ logoUrl }: { logoUrl: string | undefined }): ReactElement {
  const [uploadLogo, upload] = useUploadLogoMutation();
  const [removeLogo] = useRemoveLogoMutation();
  const resetRef = useRef<() => void>(null);

  function uploadFile(file: File | null): void {
    if (file) showResultToast(uploadLogo(file), 'Logo saved');
    resetRef.current?.();
  }

  function confirmRemoval(): void {
    confirmAction({
      title: 'Remove the logo?',
      message: 'New reports will show only your company’s name.',
      confirmLabel: 'Remove',
      onConfirm: () => showResultToast(removeLogo(undefined), 'Logo removed'),
    });
  }

  return (
    <Group>
      <Center w={132} h={76} p="xs" bg={PALETTE.background} bdrs="md">
        {logoUrl ? (
          <Image src={logoUrl} alt="Company logo" h={60} fit="contain" />
        ) : (
          <Text size="sm" c="dimmed">
            No logo
          </Text>
        )}
      </Center>
      <Stack gap={4}>
        <Group gap={4}>
          <FileButton
            accept="image/png,image/jpeg,image/webp"
            resetRef={resetRef}
            onChange={uploadFile}
          >
            {(props) => (
              <Button variant="default" px="md" loading={upload.isLoading} {...props}>
                {logoUrl ? 'Replace logo' : 'Add logo'}
              </Button>
            )}
          </FileButton>
          {logoUrl && (
            <Button variant="subtle" color="danger" px="sm" onClick={confirmRemoval}>
              Remove
            </Button>
          )}
        </Group>
        <Text size="xs" c="dimmed">
          PNG, JPEG or WebP. It is saved at once.
        </Text>
      </Stack>
    </Group>
  );
}
