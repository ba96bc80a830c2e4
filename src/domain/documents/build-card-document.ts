import { type BuildRecord, createBuildCard } from '../commissions/build-card';
import type { Fact } from '../commissions/fact';
import { formatContactLine } from '../commissions/workshop-details';
import type { UnitOptions } from '../units/units';
import { BUILD_CARD_STYLE } from './build-card-style';
import { getJpegDataUri, renderDocument, renderFactTable, renderMakersMark } from './document';
import { html, type Html } from './html';
import { PAGE_MARGIN_PT, type PageSize } from './page-size';

/** A frame as high as the printable area can round up onto a second, blank page. */
const FRAME_CLEARANCE_PT = 6;
const MAX_LARGE_NAME_LENGTH = 30;

const SCROLL_PATH =
  'M108 24H34C16 24 6 20 6 12C6 6 11 3 16 3C21 3 24 7 24 10C24 14 21 16 18 16C15 16 13 13 15 11';
const ORNAMENT = html`<svg class="ornament" viewBox="0 0 240 32" aria-hidden="true">
  <g fill="none" stroke="currentColor" stroke-width="1.6" stroke-linecap="round">
    <path d="${SCROLL_PATH}" />
    <path d="${SCROLL_PATH}" transform="translate(240) scale(-1 1)" />
  </g>
  <path d="M120 18L126 24L120 30L114 24Z" fill="currentColor" />
</svg>`;

export function renderBuildCard(
  record: BuildRecord,
  photoJpegBase64: string | null,
  pageSize: PageSize,
  options: UnitOptions,
): string {
  const { project, workshop } = record;
  const { facts, steps, careNotes } = createBuildCard(record, options);
  const layoutClass = photoJpegBase64 === null ? 'without-photo' : '';
  const nameClass = project.name.length > MAX_LARGE_NAME_LENGTH ? 'long' : '';
  const body = html`<main class="${layoutClass}" style="aspect-ratio: ${getFrameRatio(pageSize)}">
    <header>
      ${renderMakersMark(workshop)}
      ${workshop.name !== '' && html`<div class="workshop-name">${workshop.name}</div>`}
    </header>
    ${photoJpegBase64 === null ? ORNAMENT : renderPhoto(photoJpegBase64)}
    <div class="title">
      <h1 class="${nameClass}">${project.name}</h1>
      <p class="serial-number">No. ${project.serialNumber}</p>
    </div>
    ${facts.length > 0 && html`<dl>${facts.map(renderFact)}</dl>`}
    <div class="columns">
      ${steps.length > 0 && renderSection('Heat treatment', renderFactTable(steps))}
      ${renderSection('Care', careNotes.map(renderCareNote))}
    </div>
    <footer>${formatContactLine(workshop)}</footer>
  </main>`;
  return renderDocument(`${project.name}, No. ${project.serialNumber}`, BUILD_CARD_STYLE, body);
}

/** A ratio fills the page at either platform's print scale, which a fixed height would not. */
function getFrameRatio({ width, height }: PageSize): number {
  return (width - 2 * PAGE_MARGIN_PT) / (height - 2 * PAGE_MARGIN_PT - FRAME_CLEARANCE_PT);
}

function renderPhoto(jpegBase64: string): Html {
  return html`<div class="photo"><img alt="The piece" src="${getJpegDataUri(jpegBase64)}" /></div>`;
}

function renderFact({ label, value }: Fact): Html {
  return html`<div>
    <dt class="label">${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderCareNote(note: string): Html {
  return html`<p>${note}</p>`;
}

function renderSection(heading: string, content: Html | Html[]): Html {
  return html`<section>
    <h2>${heading}</h2>
    ${content}
  </section>`;
}
