import { html } from './html';

export const BUILD_CARD_STYLE = html`<style>
  main {
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    gap: 16px;
    margin: 0 2px;
    padding: 26px 32px 20px;
    border: 4px double var(--text);
    text-align: center;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 14px;
  }
  .workshop-name {
    font: 15px/1.3 var(--serif);
    letter-spacing: 0.16em;
    text-transform: uppercase;
  }
  .without-photo header {
    flex-direction: column;
    margin-top: auto;
  }
  .without-photo .mark {
    font-size: 34px;
  }
  .without-photo .title {
    margin-bottom: auto;
  }
  .without-photo h1 {
    font-size: 42px;
  }
  .ornament {
    display: block;
    width: 240px;
    margin: 10px auto;
    color: var(--accent);
  }
  .photo {
    position: relative;
    flex: 1;
    min-height: 120px;
  }
  .photo img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
  main .title h1.long {
    font-size: 24px;
  }
  .serial-number {
    margin-top: 4px;
    color: var(--accent);
    font: italic 17px var(--serif);
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-evenly;
    gap: 10px 24px;
    padding: 12px 0;
    border-block: 1px solid var(--border);
  }
  dd {
    font: 17px/1.4 var(--serif);
  }
  .columns {
    display: flex;
    gap: 30px;
    font-size: 12px;
    text-align: left;
  }
  .columns section {
    flex: 1;
  }
  .columns th,
  .columns td {
    padding-block: 4px;
  }
  .columns tr + tr {
    border-top: 1px solid var(--border);
  }
  .columns p {
    padding-block: 3px;
  }
  .columns section:only-child {
    text-align: center;
  }
  footer {
    color: var(--text-secondary);
    font-size: 11px;
  }
</style>`;
