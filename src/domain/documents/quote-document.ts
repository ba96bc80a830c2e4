import type { QuotedCommission } from '../commissions/commission';
import { formatQuoteNumber, getQuoteFacts } from '../commissions/quote';
import { type AmountRow, getAmountRows } from '../commissions/totals';
import { formatDimensions } from '../dimensions';
import { calculateEstimateCents, type EstimateLine, formatLineQuantity } from '../estimate';
import type { Project } from '../projects/project';
import { getSteelName } from '../steels/steel-choice';
import { joinDetails } from '../text';
import { formatMoney, type FormatOptions } from '../units/format-quantity';
import { renderDocument, renderFactTable, renderMakersMark } from './document';
import { html, type Html, renderParagraph } from './html';
import { QUOTE_STYLE } from './quote-style';

export function renderQuote(commission: QuotedCommission, options: FormatOptions): string {
  const { project, quote, tax, payments, workshop } = commission;
  const amountRows = getAmountRows(project.estimateLines, tax, payments, options);
  const body = html`
    <header>
      ${renderMakersMark(workshop)}
      <div class="workshop-name">${workshop.name}</div>
      <h1>${quote.title}</h1>
    </header>
    <section class="parties">
      ${renderParty('From', workshop.name, [workshop.address, workshop.contact])}
      ${renderParty('For', project.clientName, [project.clientContact])}
      ${renderFactTable(getQuoteFacts(quote))}
    </section>
    <section>${renderBrief(project, options)}</section>
    <section>
      ${renderLines(project.estimateLines, options)}
      <div class="amounts">
        <table>
          ${amountRows.map((row) => renderAmountRow(row, options))}
        </table>
      </div>
    </section>
    ${quote.terms !== '' && renderTerms(quote.terms)}
  `;
  const title = `${quote.title} ${formatQuoteNumber(quote.quoteNumber)}`;
  return renderDocument(title, QUOTE_STYLE, body);
}

function renderParty(heading: string, name: string, details: string[]): Html | null {
  if ([name, ...details].every((text) => text === '')) return null;
  return html`<div class="party">
    <h2>${heading}</h2>
    <strong>${name}</strong>
    ${renderParagraph(details.filter(Boolean).join('\n'))}
  </div>`;
}

function renderBrief(project: Project, options: FormatOptions): Html {
  const steelName = getSteelName(project.steel);
  const details = [steelName && `Steel: ${steelName}`, formatDimensions(project.target, options)];
  return html`
    <h3>${project.name}</h3>
    <p class="details">${joinDetails(details)}</p>
    ${renderParagraph(project.clientBrief)}
  `;
}

function renderLines(lines: EstimateLine[], options: FormatOptions): Html {
  return html`<table class="lines">
    <thead>
      <tr class="label">
        <th>Description</th>
        <th class="quantity">Quantity</th>
        <th class="number">Unit price</th>
        <th class="number">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map((line) => renderLine(line, options))}
    </tbody>
  </table>`;
}

function renderLine(line: EstimateLine, options: FormatOptions): Html {
  return html`<tr>
    <td>${line.label}</td>
    <td class="quantity">${formatLineQuantity(line, options)}</td>
    <td class="number">${formatMoney(line.unitCostCents, options)}</td>
    <td class="number">${formatMoney(calculateEstimateCents([line]), options)}</td>
  </tr>`;
}

function renderAmountRow({ type, label, amountCents }: AmountRow, options: FormatOptions): Html {
  return html`<tr class="${type}">
    <th>${label}</th>
    <td class="number">${formatMoney(amountCents, options)}</td>
  </tr>`;
}

function renderTerms(terms: string): Html {
  return html`<section class="terms">
    <h2>Terms</h2>
    ${renderParagraph(terms)}
  </section>`;
}
