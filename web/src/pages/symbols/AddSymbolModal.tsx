import { PALETTE, renameSymbolRequestSchema } from '@levelmark/core';
import { Button, FileButton, Group, Text, Textarea, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { mdiFileUploadOutline } from '@mdi/js';
import { lowerCase, upperFirst } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { FormModal } from '../../components/common/FormModal';
import { Icon } from '../../components/common/Icon';
import { useCreateSymbolMutation } from '../../services/api/companyApi';
import { parseSymbolSource } from './parseSymbolSource';
import { SymbolGlyph } from './SymbolGlyph';

const MAX_FILE_BYTES = 1024 * 1024;

export function AddSymbolModal({ onClose }: { onClose: () => void }): ReactElement {
  const [createSymbol, request] = useCreateSymbolMutation();
  const [drawing, setDrawing] = useState(() => parseSymbolSource(''));
  const form = useForm({
    initialValues: { name: '', source: '' },
    validate: schemaResolver(renameSymbolRequestSchema, { sync: true }),
  });

  function changeSource(source: string): void {
    const result = parseSymbolSource(source);
    setDrawing(result);
    form.setFieldValue('source', source);
    if ('error' in result && source.includes('<')) form.setFieldError('source', result.error);
  }

  async function readFile(file: File | null): Promise<void> {
    if (!file) return;
    const source = file.size <= MAX_FILE_BYTES ? await file.text() : '';
    if (!source.includes('<svg')) {
      form.setFieldError('source', `${file.name} is not an SVG file of up to 1 MB.`);
      return;
    }
    changeSource(source);
    if (form.getValues().name === '') {
      form.setFieldValue('name', upperFirst(lowerCase(file.name.replace(/\.svg$/i, ''))));
    }
  }

  const submitForm = form.onSubmit(async ({ name }) => {
    if ('error' in drawing) {
      form.setFieldError('source', drawing.error);
      return;
    }
    const { error } = await createSymbol({ name, svgPath: drawing.svgPath });
    if (!error) onClose();
  });

  return (
    <FormModal
      title="Add symbol"
      submitLabel="Add"
      isDirty={form.isDirty()}
      request={request}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Group
        role="img"
        aria-label="Symbol preview"
        justify="center"
        gap="xl"
        h={136}
        bg={PALETTE.background}
        bdrs="lg"
      >
        {'svgPath' in drawing ? (
          [96, 24].map((sizePx) => (
            <SymbolGlyph key={sizePx} svgPath={drawing.svgPath} sizePx={sizePx} />
          ))
        ) : (
          <Text size="sm" c="dimmed">
            The preview appears here
          </Text>
        )}
      </Group>
      <FileButton accept=".svg,image/svg+xml" onChange={(file) => void readFile(file)}>
        {(props) => (
          <Button variant="default" leftSection={<Icon path={mdiFileUploadOutline} />} {...props}>
            Choose an SVG file
          </Button>
        )}
      </FileButton>
      <Textarea
        label="Or paste a path"
        placeholder="M12 2 L22 22 H2 Z"
        rows={3}
        spellCheck={false}
        {...form.getInputProps('source')}
        onChange={(event) => changeSource(event.currentTarget.value)}
      />
      <TextInput label="Name" {...form.getInputProps('name')} />
    </FormModal>
  );
}
