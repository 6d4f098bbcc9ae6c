import { type PlanSymbol, renameSymbolRequestSchema } from '@levelmark/core';
import { TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { FormModal } from '../../components/common/FormModal';
import { useRenameSymbolMutation } from '../../services/api/companyApi';

interface RenameSymbolModalProps {
  symbol: PlanSymbol;
  onClose: () => void;
}

export function RenameSymbolModal({ symbol, onClose }: RenameSymbolModalProps): ReactElement {
  const [renameSymbol, request] = useRenameSymbolMutation();
  const form = useForm({
    initialValues: { name: symbol.name },
    validate: schemaResolver(renameSymbolRequestSchema, { sync: true }),
  });

  const submitForm = form.onSubmit(async ({ name }) => {
    const { error } = await renameSymbol({ id: symbol.id, name });
    if (!error) onClose();
  });

  return (
    <FormModal
      title="Rename symbol"
      submitLabel="Save"
      isDirty={form.isDirty()}
      request={request}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
    </FormModal>
  );
}
