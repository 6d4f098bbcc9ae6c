import {
  createDefaultReportChoices,
  createReportRecord,
  REPORT_OUTDATED_MESSAGE,
  type SyncedRecord,
} from '@levelmark/core';
import {
  createMemoryAdapters,
  type MemoryAdapters,
} from '@levelmark/dev/fakes/createMemoryAdapters';
import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { pressButton, renderSignedInApp } from '../../../../jest/renderApp';

const { content, earlier } = buildSampleHouse();
const PLAN_RECORDS = [content.project, earlier.survey, earlier.plan];

async function openReportPage(records: readonly SyncedRecord[] = PLAN_RECORDS) {
  const adapters = createMemoryAdapters();
  const api = await renderSignedInApp(records, adapters);
  await pressButton(/Sample Residence/);
  await pressButton('Report');
  return { adapters, api };
}

async function generateReport() {
  await pressButton('Generate PDF');
  await screen.findByText('Report ready');
}

it('cannot generate a report of an empty survey', async () => {
  await openReportPage([content.project, earlier.survey]);
  expect(await screen.findByRole('button', { name: 'Generate PDF' })).toBeDisabled();
});

it('exports a report offline, under the name of the client', async () => {
  const { adapters, api } = await openReportPage();
  api.switches.isUnreachable = true;
  await generateReport();
  await pressButton('Export PDF');
  expect(adapters.sharedItems).toMatchObject([
    { fileName: 'Sample Residence foundation survey 2026-03-12.pdf' },
  ]);
});

it('says that a link needs a connection', async () => {
  const { api } = await openReportPage();
  await generateReport();
  api.switches.isUnreachable = true;
  await pressButton('Share link');
  expect(await screen.findByText('A link needs a connection')).toBeOnTheScreen();
});

it('addresses an email with the link to the homeowner', async () => {
  const { adapters } = await openReportPage();
  await generateReport();
  await pressButton('Share link');
  await pressButton(/Email the homeowner/);
  expect(adapters.sharedItems).toEqual([
    expect.stringMatching(/^mailto:homeowner@example\.com\?.*%2Fr%2F/),
  ]);
});

it('names the missing photos and waits for a decision', async () => {
  const { adapters } = await openReportPage([
    ...PLAN_RECORDS,
    ...earlier.photoPins,
    ...content.media,
  ]);
  const printToPdf = jest.spyOn(adapters.printer, 'printToPdf');
  await pressButton('Generate PDF');
  expect(await screen.findByText('2 photos at pins 1, 2')).toBeOnTheScreen();
  expect(printToPdf).not.toHaveBeenCalled();
});

it('shows a printing failure', async () => {
  const { adapters } = await openReportPage();
  jest.spyOn(adapters.printer, 'printToPdf').mockRejectedValue(new Error('The disk is full'));
  await pressButton('Generate PDF');
  expect(await screen.findByText('Couldn’t make the PDF')).toBeOnTheScreen();
});

it('generates an outdated report again', async () => {
  const choices = createDefaultReportChoices(content);
  const report = createReportRecord(content, choices, {
    id: 'report',
    mediaId: 'pdf',
    createdAt: 1,
  });
  await openReportPage([...PLAN_RECORDS, report]);
  await pressButton(new RegExp(REPORT_OUTDATED_MESSAGE));
  await pressButton(/Generate again/);
  expect(await screen.findByText('Report ready')).toBeOnTheScreen();
});

it('asks before it discards a typed message', async () => {
  await openReportPage();
  await pressButton(/Message to the homeowner/);
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Thank you');
  await pressButton('Done');
  await pressButton('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

describe('Cancel', () => {
  // Longer than the generator waits before it prints.
  const SETTLE_DURATION_MS = 200;

  function listStoredPdfUris({ fileSystem }: MemoryAdapters): string[] {
    return [...fileSystem.filesByUri.keys()].filter((uri) => /documents.*\.pdf$/.test(uri));
  }

  /** Cancels while the printer is working. The returned functions end its job. */
  async function cancelPrinting() {
    const { adapters } = await openReportPage();
    const pdfUri = await adapters.fileSystem.writeTemporaryFile('print.pdf', '%PDF-1.7');
    const printing = Promise.withResolvers<string>();
    const printToPdf = jest.spyOn(adapters.printer, 'printToPdf');
    printToPdf.mockReturnValueOnce(printing.promise);
    await pressButton('Generate PDF');
    await waitFor(() => expect(printToPdf).toHaveBeenCalled());
    await pressButton('Cancel');
    return {
      adapters,
      finishPrinting: () => act(async () => printing.resolve(pdfUri)),
      failPrinting: () => act(async () => printing.reject(new Error('The disk is full'))),
    };
  }

  it('offers Generate PDF without waiting for the printer', async () => {
    await cancelPrinting();
    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
  });

  it('saves no report', async () => {
    const { finishPrinting } = await cancelPrinting();
    await finishPrinting();
    expect(screen.queryByText('Generated reports')).toBeNull();
  });

  it('leaves no PDF on the device', async () => {
    const { adapters, finishPrinting } = await cancelPrinting();
    await finishPrinting();
    expect(listStoredPdfUris(adapters)).toEqual([]);
  });

  it('hides a later failure of the printer', async () => {
    const { failPrinting } = await cancelPrinting();
    await failPrinting();
    expect(screen.queryByText('Couldn’t make the PDF')).toBeNull();
  });

  it('keeps only the PDF that is generated next', async () => {
    const { adapters, finishPrinting } = await cancelPrinting();
    await generateReport();
    await finishPrinting();
    expect(listStoredPdfUris(adapters)).toHaveLength(1);
  });

  /** Cancels while the first of several photos is being resized, and lets that photo finish. */
  async function cancelFirstPhoto() {
    const { adapters } = await openReportPage([
      ...PLAN_RECORDS,
      ...earlier.photoPins,
      ...content.media,
    ]);
    const uri = await adapters.fileSystem.writeTemporaryFile('photo.jpg', Uint8Array.of(1));
    const image = { uri, widthPx: 800, heightPx: 600 };
    const encoding = Promise.withResolvers<typeof image>();
    jest.spyOn(adapters.fileSystem, 'findUri').mockResolvedValue(uri);
    const encodeJpeg = jest.spyOn(adapters.imageProcessor, 'encodeJpeg');
    encodeJpeg.mockReturnValueOnce(encoding.promise);
    const printToPdf = jest.spyOn(adapters.printer, 'printToPdf');
    await pressButton('Generate PDF');
    await screen.findByText('Adding photo 1 of 2');
    await pressButton('Cancel');
    encoding.resolve(image);
    await act(() => delay(SETTLE_DURATION_MS));
    return { encodeJpeg, printToPdf };
  }

  it('resizes no further photo', async () => {
    const { encodeJpeg } = await cancelFirstPhoto();
    expect(encodeJpeg).toHaveBeenCalledTimes(1);
  });

  it('does not start the printer', async () => {
    const { printToPdf } = await cancelFirstPhoto();
    expect(printToPdf).not.toHaveBeenCalled();
  });
});
