import type { Fact } from '../commissions/fact';
import type { WorkshopDetails } from '../commissions/workshop-details';
import { html, type Html } from './html';
import { PAGE_MARGIN_PT } from './page-size';

// Android takes its margins from `@page`. iOS omits backgrounds by default, so documents use
// only borders; it also prints a CSS pixel larger than Android does, so layouts are fluid.
const BASE_STYLE = html`<style>
  @page {
    margin: ${PAGE_MARGIN_PT}pt;
  }
  :root {
    --text: #1c1917;
    --text-secondary: #625a51;
    --border: #dad4cb;
    --accent: #ad3e08;
    --serif: Palatino, 'Noto Serif', Georgia, serif;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    color: var(--text);
    font:
      13px/1.45 'Helvetica Neue',
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: lining-nums tabular-nums;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  h1 {
    font: 34px/1.15 var(--serif);
  }
  h2,
  .label {
    color: var(--text-secondary);
    font-size: 10px;
    font-weight: 600;
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }
  h2 {
    margin-bottom: 6px;
    color: var(--accent);
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    font-weight: inherit;
    text-align: left;
    vertical-align: baseline;
  }
  tr {
    break-inside: avoid;
  }
  .facts th {
    color: var(--text-secondary);
    white-space: nowrap;
  }
  .facts td {
    padding-left: 16px;
    text-align: right;
  }
  .mark {
    flex: none;
    height: 3em;
    font: 600 19px/1 var(--serif);
  }
  img.mark {
    max-width: 8em;
    object-fit: contain;
  }
  div.mark {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    min-width: 3em;
    padding: 0 0.45em;
    border: 0.22em double var(--accent);
    border-radius: 1.5em;
    color: var(--accent);
    white-space: nowrap;
  }
</style>`;

export function renderDocument(title: string, style: Html, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${BASE_STYLE} ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

export function renderMakersMark({ markJpegBase64, markText }: WorkshopDetails): Html | null {
  if (markJpegBase64 !== null) {
    return html`<img class="mark" alt="Maker’s mark" src="${getJpegDataUri(markJpegBase64)}" />`;
  }
  return markText === '' ? null : html`<div class="mark">${markText}</div>`;
}

export function renderFactTable(facts: Fact[]): Html {
  const rows = facts.map(
    ({ label, value }) =>
      html`<tr>
        <th>${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

/** The print view of iOS loads no local file, so images are inlined. */
export function getJpegDataUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}
