import { LIMITS, PALETTE, REPORT_UNAVAILABLE_MESSAGE } from '@levelmark/core';
import type { FastifyReply } from 'fastify';

const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body {
    min-height: 100dvh; padding: 24px 16px;
    display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 24px;
    background: ${PALETTE.background}; color: ${PALETTE.text};
    font: 1rem/1.5 Roboto, system-ui, sans-serif;
  }
  main {
    width: 100%; max-width: 460px; padding: 40px 24px 24px;
    border-radius: 12px; background: ${PALETTE.surface}; text-align: center;
  }
  .icon { padding: 16px; border-radius: 16px; background: ${PALETTE.iconTile}; }
  h1 { margin: 16px 0 8px; font-size: 1.375rem; font-weight: 500; line-height: 1.3; text-wrap: balance; }
  main > p { color: ${PALETTE.secondaryText}; text-wrap: balance; }
  section {
    margin-top: 28px; padding: 16px; border-radius: 8px;
    background: ${PALETTE.brandTint}; text-align: left;
  }
  h2 { font-size: 1rem; font-weight: 700; color: ${PALETTE.brand}; }
  footer { display: flex; align-items: center; gap: 8px; color: ${PALETTE.brand}; font-weight: 700; }
`;

const EXPIRED_DOCUMENT_ICON = `
  <svg class="icon" width="72" height="72" viewBox="0 0 24 24" aria-hidden="true" fill="none"
    stroke="${PALETTE.brand}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round">
    <path d="M10 21H5a1 1 0 0 1-1-1V3a1 1 0 0 1 1-1h8l5 5v2.5M13 2v5h5M7.5 11h4M7.5 15h2"/>
    <circle cx="17" cy="17" r="4.8"/><path d="M17 14.6V17l1.6 1.2"/>
  </svg>`;

const BENCHMARK_ICON = `
  <svg width="20" height="20" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10" fill="none" stroke="currentColor" stroke-width="2"/>
    <path d="M12 12V2a10 10 0 0 1 10 10zM12 12v10A10 10 0 0 1 2 12z" fill="currentColor"/>
  </svg>`;

const PAGE_HTML = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Report unavailable · Levelmark</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <main>
      ${EXPIRED_DOCUMENT_ICON}
      <h1>${REPORT_UNAVAILABLE_MESSAGE}</h1>
      <p>A report link works for ${LIMITS.shareLinkDays} days, or until the company that sent it turns it off.</p>
      <section>
        <h2>Still need your report?</h2>
        <p>Contact the company that surveyed your home and ask for a new link or a copy of the PDF.</p>
      </section>
    </main>
    <footer>${BENCHMARK_ICON} Levelmark</footer>
  </body>
</html>`;

/** The one response for an expired, revoked or unknown link, so that they cannot be told apart. */
export function sendUnavailablePage(reply: FastifyReply): FastifyReply {
  return reply.status(404).type('text/html; charset=utf-8').send(PAGE_HTML);
}
