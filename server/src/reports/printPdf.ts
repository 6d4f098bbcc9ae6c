import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { withTimeout } from 'es-toolkit';

const PRINT_TIMEOUT_MS = 60_000;

const require = createRequire(import.meta.url);
const FONT_PATHS_BY_WEIGHT = {
  400: require.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
  500: require.resolve('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'),
  700: require.resolve('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
};

/** Inlines the app's font, so that a report does not depend on the fonts installed on the server. */
async function buildFontStylesheet(): Promise<string> {
  const rules = Object.entries(FONT_PATHS_BY_WEIGHT).map(async ([weight, path]) => {
    return `@font-face { font-family: Roboto; font-weight: ${weight}; src: url(data:font/ttf;base64,${await readFile(path, 'base64')}); }`;
  });
  return `<style>${(await Promise.all(rules)).join('')}</style>`;
}

/**
 * Prints `html` at the size of its `@page` rule, without scripts or network access.
 * Rejects with es-toolkit's `TimeoutError` when printing takes longer than `timeoutMs`.
 */
export async function printPdf(
  html: string,
  chromiumPath: string,
  timeoutMs = PRINT_TIMEOUT_MS,
): Promise<Buffer> {
  // Imported on first use, because it is large and many servers never print.
  const { chromium } = await import('playwright-core');
  const fontStylesheet = await buildFontStylesheet();
  // The server handles these signals: it finishes its requests first.
  const browser = await chromium.launch({
    executablePath: chromiumPath,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  try {
    return await withTimeout(async () => {
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      await page.setContent(html.replace('</head>', `${fontStylesheet}</head>`), { timeout: 0 });
      return page.pdf({ preferCSSPageSize: true, printBackground: true });
    }, timeoutMs);
  } finally {
    await browser.close();
  }
}
