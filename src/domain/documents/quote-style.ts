import { html } from './html';

export const QUOTE_STYLE = html`<style>
  @page {
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      color: #625a51;
      font:
        10px Roboto,
        Arial,
        sans-serif;
    }
  }
  header {
    display: flex;
    align-items: center;
    gap: 14px;
    padding-bottom: 18px;
    border-bottom: 2px solid var(--accent);
  }
  header h1 {
    max-width: 55%;
    margin-left: auto;
    text-align: right;
  }
  .workshop-name {
    flex: 1;
    font: 21px/1.2 var(--serif);
  }
  section {
    margin-top: 24px;
  }
  .parties {
    display: flex;
    gap: 28px;
  }
  .party {
    flex: 1;
  }
  .parties table {
    width: auto;
    align-self: flex-start;
    margin-left: auto;
    white-space: nowrap;
  }
  h3 {
    margin-bottom: 2px;
    font: 21px/1.25 var(--serif);
  }
  .details {
    margin-bottom: 8px;
    color: var(--text-secondary);
  }
  .lines th {
    padding-bottom: 7px;
    border-bottom: 1px solid var(--text);
  }
  .lines td {
    padding-block: 8px;
    border-bottom: 1px solid var(--border);
  }
  .lines tbody tr:last-child {
    break-before: avoid;
  }
  .number,
  .quantity {
    padding-left: 24px;
    text-align: right;
  }
  .number {
    width: 17%;
    white-space: nowrap;
  }
  .quantity {
    width: 18%;
  }
  .amounts {
    width: 52%;
    margin: 8px 0 0 auto;
    break-before: avoid;
    break-inside: avoid;
  }
  .amounts th,
  .amounts td {
    padding-block: 4px;
  }
  .total th,
  .total td {
    padding-block: 8px;
    border-top: 1px solid var(--text);
    font-size: 15px;
    font-weight: 700;
    vertical-align: middle;
  }
  .total:first-child > * {
    border-top: none;
  }
  .total:last-child td {
    color: var(--accent);
    font-size: 20px;
  }
  .terms p {
    color: var(--text-secondary);
    font-size: 12px;
  }
</style>`;
