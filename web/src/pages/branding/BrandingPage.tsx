import { type Branding, brandingSchema, PALETTE } from '@levelmark/core';
import { Button, Card, ColorInput, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { showSuccessToast } from '../../components/common/toasts';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { PageHeader } from '../../components/layout/PageHeader';
import { useUpdateCompanyMutation } from '../../services/api/companyApi';
import { useSession } from '../../services/SessionContext';
import { CoverPreview } from './CoverPreview';
import { LogoField } from './LogoField';

const SUGGESTED_COLORS = [
  PALETTE.brand,
  PALETTE.success,
  PALETTE.danger,
  PALETTE.warning,
  PALETTE.text,
];

export function BrandingPage(): ReactElement {
  const { company } = useSession();
  const [updateCompany, request] = useUpdateCompanyMutation();
  const form = useForm<Branding>({
    initialValues: brandingSchema.parse(company),
    validate: schemaResolver(brandingSchema, { sync: true }),
  });
  const brandColor = brandingSchema.shape.brandColor
    .catch(company.brandColor)
    .parse(form.values.brandColor);

  const submitForm = form.onSubmit(async (values) => {
    const { error } = await updateCompany(values);
    if (error) return;
    form.resetDirty(values);
    showSuccessToast('Branding saved');
  });

  return (
    <>
      <PageHeader title="Branding" subtitle="How your company appears on every new report." />
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg" style={{ alignItems: 'start' }}>
        <Card component="form" noValidate onSubmit={submitForm}>
          <Stack>
            <LogoField logoUrl={company.logoUrl} />
            <TextInput label="Company name" {...form.getInputProps('name')} />
            <ColorInput
              label="Color"
              withEyeDropper={false}
              swatches={SUGGESTED_COLORS}
              {...form.getInputProps('brandColor')}
            />
            <TextInput label="Phone" type="tel" {...form.getInputProps('phone')} />
            <TextInput label="Address" {...form.getInputProps('address')} />
            <Textarea
              label="Report footer"
              description="For example, your license number and web address."
              autosize
              minRows={2}
              maxRows={6}
              {...form.getInputProps('reportFooter')}
            />
            <ErrorAlert error={request.error} />
            <Button type="submit" loading={request.isLoading}>
              Save
            </Button>
          </Stack>
        </Card>
        <CoverPreview company={{ ...company, ...form.values, brandColor }} />
      </SimpleGrid>
      <UnsavedChangesGuard isActive={form.isDirty()} />
    </>
  );
}
