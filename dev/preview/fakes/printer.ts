import type { Printer } from '@levelmark/mobile/services/adapters/printer';

/** Prints with the dev server's Chromium. Unlike a phone, the preview cannot print offline. */
export function createBrowserPrinter(apiUrl: string): Printer {
  return {
    printToPdf: async (job) => {
      const response = await fetch(`${apiUrl}/dev/print`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(job),
      });
      if (!response.ok) throw new Error(`POST /dev/print responded ${response.status}`);
      return URL.createObjectURL(await response.blob());
    },
  };
}
