import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FAMILIES } from '@/content/families';
import { RETENTION } from '@/data/analytics/retention';
import { toUtcDate } from '@/server/utcDates';

import { formatCount, formatDate, formatPercent, formatQuantity } from './formatting';
import { html, type Html } from './html';
import {
  renderActivitySection,
  renderFilterSection,
  renderNoteSection,
  renderPassportSection,
  renderReliabilitySection,
  renderStyleSection,
} from './sections';
import type { ReportData, ReportOptions, Totals } from './types';

const FONT_PATH =
  require.resolve('@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf');
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

function renderStylesheet(): Html {
  const listFamilyColors = (key: 'colorHex' | 'darkColorHex') =>
    FAMILIES.map((family) => `--${family.id}: ${family[key]};`).join(' ');
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  return {
    markup: `<style>
      ${readFileSync(path.join(__dirname, 'page.css'), 'utf8')}
      ${readFileSync(path.join(__dirname, 'charts.css'), 'utf8')}
      :root { ${listFamilyColors('colorHex')} }
      @media (prefers-color-scheme: dark) { :root { ${listFamilyColors('darkColorHex')} } }
      @font-face { font-family: 'Source Serif 4'; font-weight: 600; src: url(${fontUrl}); }
    </style>`,
  };
}

function renderTotals(totals: Totals): Html {
  const formatShare = (count: number, total: number, suffix: string) =>
    total > 0 ? `${formatPercent(count, total)} ${suffix}` : '';
  const items = [
    {
      label: 'Active installs',
      count: totals.activeInstallCount,
      detail: `${formatQuantity(totals.eventCount, 'event')} sent`,
    },
    {
      label: 'New installs',
      count: totals.newInstallCount,
      detail: formatShare(totals.newInstallCount, totals.activeInstallCount, 'of active installs'),
    },
    {
      label: 'Style searches',
      count: totals.searchCount,
      detail: formatShare(totals.emptySearchCount, totals.searchCount, 'found nothing'),
    },
    { label: 'Tastings logged', count: totals.tastingCount, detail: 'Without imports' },
  ].map(
    ({ label, count, detail }) =>
      html`<div class="card">
        <dt class="label">${label}</dt>
        <dd><strong>${formatCount(count)}</strong> <small>${detail}</small></dd>
      </div>`,
  );
  return html`<dl class="totals">${items}</dl>`;
}

/** Returns a complete HTML document that runs no script and requests no resource. */
export function renderReport(data: ReportData, options: ReportOptions): string {
  const dateRange = `${formatDate(options.from)} to ${formatDate(options.to)}`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>Hopstamp usage report, ${dateRange}</title>
        ${renderStylesheet()}
      </head>
      <body>
        <header>
          <p class="label">Hopstamp</p>
          <h1>Usage report</h1>
          <p>${dateRange}</p>
        </header>
        <main>
          ${[renderTotals(data.totals), renderActivitySection(data, options), renderFilterSection(data), renderStyleSection(data), renderPassportSection(data), renderReliabilitySection(data)]}
          ${data.notes ? renderNoteSection(data.notes) : ''}
        </main>
        <footer>
          Made on ${formatDate(toUtcDate(options.now))}. Days are in UTC. Installs that switched
          usage counts off are not included, and events are kept for ${RETENTION.eventMonths}
          months.
        </footer>
      </body>
    </html>`.markup;
}
