import type {
  DatePickerProps,
  DocumentPicker,
  ImagePicker,
} from '@levelmark/mobile/services/adapters/pickers';
import { formatTimestamp, getLocalDate } from '@levelmark/core';
import type { ReactElement } from 'react';

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: maxCount > 1,
    });
    input.addEventListener('change', () => resolve([...(input.files ?? [])].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function pickPhotos(maxCount: number): Promise<string[]> {
  return (await chooseFiles('image/*', maxCount)).map((file) => URL.createObjectURL(file));
}

export const browserImagePicker: ImagePicker = {
  takePhoto: () => pickPhotos(1),
  pickPhotos,
  recoverPhotos: async () => [],
};

export const browserDocumentPicker: DocumentPicker = {
  pickPdf: async () => {
    const [file] = await chooseFiles('application/pdf', 1);
    return file
      ? {
          uri: URL.createObjectURL(file),
          fileName: file.name,
          contentType: file.type,
          byteCount: file.size,
        }
      : null;
  },
};

export function BrowserDatePicker({ value, onChange, onCancel }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Calendar"
      autoFocus
      defaultValue={formatTimestamp(value.getTime(), 'yyyy-MM-dd')}
      onChange={({ target }) =>
        target.valueAsDate ? onChange(getLocalDate(target.valueAsNumber)) : onCancel()
      }
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
