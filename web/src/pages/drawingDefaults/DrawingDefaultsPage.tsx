import { type DrawingDefaults, drawingDefaultsSchema, type UnitSystem } from '@levelmark/core';
import { Button, Card, Input, NativeSelect, SegmentedControl, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { ErrorAlert } from '../../components/common/ErrorAlert';
import { showSuccessToast } from '../../components/common/toasts';
import { UnsavedChangesGuard } from '../../components/common/UnsavedChangesGuard';
import { PageHeader } from '../../components/layout/PageHeader';
import { useUpdateCompanyMutation } from '../../services/api/companyApi';
import { useSession } from '../../services/SessionContext';
import {
  changeDefaultUnits,
  formatOptionValue,
  listContourIntervalOptions,
  listGridSpacingOptions,
} from './defaultOptions';

export function DrawingDefaultsPage(): ReactElement {
  const { company } = useSession();
  const [updateCompany, request] = useUpdateCompanyMutation();
  const form = useForm<DrawingDefaults>({ initialValues: drawingDefaultsSchema.parse(company) });
  const { values } = form;

  const submitForm = form.onSubmit(async () => {
    const { error } = await updateCompany(values);
    if (error) return;
    form.resetDirty(values);
    showSuccessToast('Drawing defaults saved');
  });

  return (
    <>
      <PageHeader title="Drawing defaults" subtitle="Phones receive a change at their next sync." />
      <Card component="form" maw={560} onSubmit={submitForm}>
        <Stack gap="lg">
          <Input.Wrapper
            label="Units"
            labelElement="div"
            description="Used on this site and in every report. A member can switch the display on their own phone."
          >
            <SegmentedControl<UnitSystem>
              fullWidth
              mb={4}
              aria-label="Units"
              data={[
                { value: 'imperial', label: 'Imperial (ft, in)' },
                { value: 'metric', label: 'Metric (m, mm)' },
              ]}
              value={values.units}
              onChange={(units) => form.setValues(changeDefaultUnits(values, units))}
            />
          </Input.Wrapper>
          <NativeSelect
            label="Grid spacing"
            description="The distance between readings in a new survey."
            data={listGridSpacingOptions(values)}
            value={formatOptionValue(values.gridSpacingM)}
            onChange={(event) =>
              form.setFieldValue('gridSpacingM', Number(event.currentTarget.value))
            }
          />
          <NativeSelect
            label="Contour interval"
            description="The height of one color band on a topo map."
            data={listContourIntervalOptions(values)}
            value={formatOptionValue(values.contourIntervalMm)}
            onChange={(event) =>
              form.setFieldValue('contourIntervalMm', Number(event.currentTarget.value))
            }
          />
          <Input.Wrapper label="Paper size" labelElement="div">
            <SegmentedControl
              fullWidth
              aria-label="Paper size"
              data={[
                { value: 'letter', label: 'US Letter' },
                { value: 'a4', label: 'A4' },
              ]}
              {...form.getInputProps('paperSize')}
            />
          </Input.Wrapper>
          <ErrorAlert error={request.error} />
          <Button type="submit" loading={request.isLoading}>
            Save
          </Button>
        </Stack>
      </Card>
      <UnsavedChangesGuard isActive={form.isDirty()} />
    </>
  );
}
