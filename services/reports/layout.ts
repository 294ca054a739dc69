import { PALETTE, type Tone } from '@/constants/palette';
import { getLanguage, translateKey } from '@/locales/i18n';
import { getToday } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { buildHtml, type Content, type Markup } from './html';

export interface Letterhead {
  name: string;
  /** The address and contact lines under the name. */
  lines: string[];
  accentColor: string;
  logoUrl: string | null;
  footer: string | null;
}

export interface Report {
  /** The heading, and the file's name. */
  title: string;
  subtitle?: string;
  orientation?: 'portrait' | 'landscape';
  body: Content;
}

interface Signer {
  role: string;
  name?: string | null;
  signatureDataUri?: string | null;
}

const { text, secondaryText, border, background, tones } = PALETTE.light;

const STYLE_SHEET: Markup = {
  markup: `
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; font: 9.5pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: ${text}; overflow-wrap: break-word; }
    header { display: flex; align-items: center; gap: 12pt; padding-bottom: 10pt; border-bottom: 2pt solid var(--accent); }
    header img { max-width: 110pt; max-height: 44pt; }
    header strong { font-size: 13pt; }
    h1 { margin: 16pt 0 2pt; font-size: 17pt; }
    h2 { margin: 16pt 0 6pt; padding-left: 6pt; border-left: 3pt solid var(--accent); font-size: 11.5pt; break-after: avoid; }
    p, td { white-space: pre-line; }
    table { width: calc(100% - 1pt); margin: 6pt 0; border-collapse: collapse; }
    tr, .signatures, .photos img { break-inside: avoid; }
    th, td { padding: 4pt 6pt; border: 0.5pt solid #c9ced6; text-align: left; vertical-align: top; }
    td { max-width: 260pt; }
    th { background: ${background}; }
    .facts th { width: 30%; font-weight: normal; color: ${secondaryText}; }
    .muted { color: ${secondaryText}; }
    .badge { padding: 1pt 6pt; border-radius: 8pt; font-weight: bold; white-space: nowrap; }
    .photos img { max-width: 100%; height: 120pt; margin: 4pt 6pt 0 0; border-radius: 4pt; object-fit: contain; }
    .signatures { display: flex; gap: 32pt; padding-top: 48pt; }
    .signatures > div { position: relative; flex: 1; padding-top: 4pt; border-top: 0.5pt solid ${text}; text-align: center; }
    .signatures img { position: absolute; bottom: calc(100% + 2pt); left: 0; width: 100%; height: 46pt; object-fit: contain; }
    footer { display: flex; justify-content: space-between; gap: 12pt; margin-top: 16pt; padding-top: 6pt; border-top: 0.5pt solid ${border}; font-size: 8pt; }`,
};

/**
 * Keeps the signatures and footer with the preceding content. `break-before: avoid` is not enough: Chromium ignores it
 * after an element that spans pages, and WebKit always. So the preceding element reserves `--closing-height` for them,
 * which a negative margin cancels. The `@supports` block matches iOS, which honours only `break-inside` on blocks, so
 * there each cell of the last row reserves the height of the row and the signatures.
 */
const CLOSING_STYLE_SHEET: Markup = {
  markup: `
    html { --closing-height: 140pt; }
    .signatures, footer { break-before: avoid; }
    :is(p, .photos, :has(tbody)):has(+ .signatures) { margin-bottom: calc(-1 * var(--closing-height)); }
    :is(p, .photos):has(+ .signatures) { padding-bottom: var(--closing-height); }
    :has(+ .signatures) tbody::after { content: ''; display: table-row; height: var(--closing-height); break-before: avoid; break-inside: avoid; }
    @supports (-webkit-touch-callout: none) {
      :is(p, .photos):has(+ .signatures) { break-inside: avoid; }
      :has(tbody):has(+ .signatures) { --closing-height: 0pt; }
      :has(+ .signatures) tbody > tr:last-child > ::before { content: ''; display: block; break-inside: avoid; height: 180pt; margin-bottom: -180pt; }
    }`,
};

/** The complete HTML document. Images are data URIs, because iOS drops local files from a PDF. */
export function renderDocument(report: Report, letterhead: Letterhead, logoDataUri: string | null): string {
  return buildHtml`<!doctype html>
    <html lang="${getLanguage()}" style="--accent: ${letterhead.accentColor}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'" />
        <title>${report.title}</title>
        <style>@page { size: A4 ${report.orientation ?? 'portrait'}; margin: 40pt; } ${STYLE_SHEET} ${CLOSING_STYLE_SHEET}</style>
      </head>
      <body>
        <header>
          ${logoDataUri && buildHtml`<img src="${logoDataUri}" alt="" />`}
          <div><strong>${letterhead.name}</strong>${letterhead.lines.map((line) => buildHtml`<div class="muted">${line}</div>`)}</div>
        </header>
        <h1>${report.title}</h1>
        <div class="muted">${report.subtitle}</div>
        ${report.body}
        <footer class="muted">
          <span>${letterhead.footer}</span>
          <span>${translateKey('common.report.createdOn', { date: formatDate(getToday()) })}</span>
        </footer>
      </body>
    </html>`.markup;
}

export function renderSection(heading: string, ...content: Content[]): Markup {
  return buildHtml`<h2>${heading}</h2>${content}`;
}

/** Label and value pairs. Empty values are left out. */
export function renderFacts(facts: [string, Content][]): Markup {
  const rows = facts
    .filter(([, value]) => value || value === 0)
    .map(([label, value]) => buildHtml`<tr><th>${label}</th><td>${value}</td></tr>`);
  return buildHtml`<table class="facts">${rows}</table>`;
}

/** The header row repeats on every page. Without `widthPercents` the columns follow their content. */
export function renderTable(headers: string[], rows: Content[][], widthPercents: number[] = []): Markup {
  if (rows.length === 0) return buildHtml`<p class="muted">${translateKey('common.report.noRecords')}</p>`;
  return buildHtml`<table>
    <colgroup>${widthPercents.map((percent) => buildHtml`<col style="width: ${percent}%" />`)}</colgroup>
    <thead><tr>${headers.map((header) => buildHtml`<th>${header}</th>`)}</tr></thead>
    <tbody>${rows.map((cells) => buildHtml`<tr>${cells.map((cell) => buildHtml`<td>${cell}</td>`)}</tr>`)}</tbody>
  </table>`;
}

export function renderBadge(label: string, tone: Tone): Markup {
  return buildHtml`<span class="badge" style="color: ${tones[tone].text}; background: ${tones[tone].tint}">${label}</span>`;
}

/** A null entry is a photo that the phone does not have, which the report says. */
export function renderPhotos(dataUris: (string | null)[]): Content {
  // Signatures stay with the preceding element, so an empty one would leave them alone on a page.
  if (dataUris.length === 0) return null;
  const missingCount = dataUris.filter((dataUri) => dataUri === null).length;
  const images = dataUris.map((dataUri) => dataUri && buildHtml`<img src="${dataUri}" alt="" />`);
  const note =
    missingCount > 0 &&
    buildHtml`<div class="muted">${translateKey('common.report.missingPhotos', { count: missingCount })}</div>`;
  return buildHtml`<div class="photos">${images}${note}</div>`;
}

function renderSignatureLine({ role, name, signatureDataUri }: Signer): Markup {
  const image = signatureDataUri && buildHtml`<img src="${signatureDataUri}" alt="" />`;
  return buildHtml`<div>${image}<strong>${name}</strong><div class="muted">${role}</div></div>`;
}

/** The last entry of a report's body. It shares its page with the preceding row, paragraph or photos. */
export function renderSignatureLines(signers: Signer[]): Markup {
  return buildHtml`<div class="signatures">${signers.map(renderSignatureLine)}</div>`;
}
