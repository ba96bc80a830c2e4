/** Markup that `html` built, so every text in it is already escaped. */
export type Html = { readonly markup: string };

/** `null` and `false` render nothing, for optional parts. */
type HtmlValue = Html | Html[] | string | number | null | false;

/** Builds markup from a template, and escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + renderValue(values[index] ?? null));
  return { markup: parts.join('') };
}

/** Keeps the line breaks of `text`. Returns null when it is empty. */
export function renderParagraph(text: string): Html | null {
  if (text === '') return null;
  return html`<p>${text.split('\n').map((line) => html`${line}<br />`)}</p>`;
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
