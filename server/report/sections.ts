import { FAMILIES } from '@/content/families';
import { FLAVOR_NAMES } from '@/content/flavors';
import type { EventProps } from '@/data/analytics/eventCatalog';
import { RETENTION } from '@/data/analytics/retention';
import { findStyle } from '@/data/catalog';

import { renderActivityChart, renderReturnRing } from './charts';
import { renderBarList, renderCard, renderEmptyState, renderSection } from './components';
import { formatCount, formatDate, formatPercent, formatQuantity } from './formatting';
import { html, type Html } from './html';
import { MAX_NOTE_COUNT } from './queries';
import type {
  FilterCombination,
  Funnel,
  ReportData,
  ReportOptions,
  SharedNote,
  ValueCount,
} from './types';

type GuideOutcome = EventProps<'guide_asked'>['outcome'];

const GUIDE_OUTCOMES: Record<GuideOutcome, { label: string; color: string }> = {
  answered: { label: 'Answered', color: 'action' },
  no_match: { label: 'No match', color: 'star' },
  declined: { label: 'Declined', color: 'star' },
  limit_reached: { label: 'Daily limit reached', color: 'star' },
  offline: { label: 'Offline', color: 'danger' },
  timeout: { label: 'Timed out', color: 'danger' },
  server_error: { label: 'Server error', color: 'danger' },
};

const STORAGE_FAULT_LABELS: Record<EventProps<'storage_fault'>['kind'], string> = {
  read_failed: 'Could not read',
  write_failed: 'Could not save',
  damaged_data: 'Damaged data set aside',
  newer_version: 'Data from a newer version',
};

function findCount(counts: readonly ValueCount[], value: string): number {
  return counts.find((row) => row.value === value)?.count ?? 0;
}

function sumCounts(counts: readonly ValueCount[]): number {
  return counts.reduce((sum, { count }) => sum + count, 0);
}

function renderFunnel({ searchedCount, viewedCount, loggedCount }: Funnel): Html {
  const steps = [
    { label: 'Searched or filtered', count: searchedCount },
    { label: 'Then opened a style', count: viewedCount },
    { label: 'Then logged a tasting', count: loggedCount, color: 'star' },
  ].map((step) => ({ ...step, detail: formatPercent(step.count, searchedCount) }));
  return html`<div class="funnel">${renderBarList(steps, 'Nobody searched or filtered.')}</div>`;
}

export function renderActivitySection(data: ReportData, options: ReportOptions): Html {
  const chart =
    data.dailyActivity.length > 0
      ? renderActivityChart(data.dailyActivity, options)
      : renderEmptyState('No events on these dates. Choose others with --from and --to.');
  return renderSection('Who came, and came back', [
    renderCard('Active installs by day', 'Installs that sent at least one event.', chart, 'full'),
    renderCard(
      'Return',
      'New installs active again exactly 1, 7 or 30 days after their first day.',
      html`<div class="rings">${data.returnRates.map(renderReturnRing)}</div>`,
    ),
    renderCard(
      'From search to tasting',
      'Installs that took each step, in this order.',
      renderFunnel(data.funnel),
    ),
  ]);
}

function renderCombinationLabel({ flavorTags, origins }: FilterCombination): Html {
  return html`${flavorTags.map((tag) => html`<span class="chip">${FLAVOR_NAMES[tag] ?? tag}</span> `)}
  ${origins.map((origin) => html`<span class="chip origin">${origin}</span> `)}`;
}

export function renderFilterSection({ topCombinations, emptyCombinations }: ReportData): Html {
  const topBars = topCombinations.map((combination) => ({
    label: renderCombinationLabel(combination),
    count: combination.count,
  }));
  const emptyBars = emptyCombinations.map((combination) => {
    const { count, narrowedCount } = combination;
    const remark = narrowedCount > 0 ? `${formatCount(narrowedCount)} with other filters` : '';
    const label = html`${renderCombinationLabel(combination)} <small>${remark}</small>`;
    return { label, count, color: 'danger' };
  });
  return renderSection('What they looked for', [
    renderCard(
      'Flavors and origins',
      'The most used combinations, by times applied.',
      renderBarList(topBars, 'Nobody filtered by flavor or origin.'),
    ),
    renderCard(
      'Found nothing',
      'Combinations that left no style in the list.',
      renderBarList(emptyBars, 'No combination came up empty.'),
    ),
  ]);
}

function renderStyleCard(title: string, caption: string, counts: readonly ValueCount[]): Html {
  const bars = counts.map(({ value, count }) => {
    const style = findStyle(value);
    return { label: style?.name ?? value, count, color: style?.familyId };
  });
  return renderCard(title, caption, renderBarList(bars, `No style was ${title.toLowerCase()}.`));
}

export function renderStyleSection(data: ReportData): Html {
  return renderSection('Top styles', [
    renderStyleCard('Viewed', 'Times opened, in the family’s color.', data.viewedStyles),
    renderStyleCard('Bookmarked', 'Bookmarks added.', data.bookmarkedStyles),
    renderStyleCard('Logged', 'Tastings saved, without imports.', data.loggedStyles),
  ]);
}

export function renderPassportSection({ stampCounts, earnedFamilies }: ReportData): Html {
  const progressBars = Array.from({ length: FAMILIES.length + 1 }, (_, stampCount) => {
    const count = findCount(stampCounts, String(stampCount));
    const isComplete = stampCount === FAMILIES.length;
    return {
      label: isComplete ? 'Page complete' : formatQuantity(stampCount, 'stamp'),
      count,
      detail: formatPercent(count, sumCounts(stampCounts)),
      color: isComplete ? 'star' : 'action',
    };
  });
  const familyBars = FAMILIES.map(({ id, name }) => ({
    label: name,
    count: findCount(earnedFamilies, id),
    color: id,
  }));
  return renderSection('Passport', [
    renderCard(
      'Progress',
      'Installs by the last stamp count they reported.',
      renderBarList(progressBars, 'Nobody opened the passport.'),
    ),
    renderCard('Stamps earned', 'By family.', renderBarList(familyBars, 'No stamp was earned.')),
  ]);
}

export function renderReliabilitySection({ guideOutcomes, storageFaults }: ReportData): Html {
  const requestCount = sumCounts(guideOutcomes);
  const outcomeBars = Object.entries(GUIDE_OUTCOMES).map(([outcome, appearance]) => {
    const count = findCount(guideOutcomes, outcome);
    return { ...appearance, count, detail: formatPercent(count, requestCount) };
  });
  const faultBars = Object.entries(STORAGE_FAULT_LABELS).map(([kind, label]) => {
    const { count = 0, installCount = 0 } = storageFaults.find((row) => row.kind === kind) ?? {};
    return {
      label,
      count,
      detail: `on ${formatQuantity(installCount, 'install')}`,
      color: 'danger',
    };
  });
  return renderSection('How well it worked', [
    renderCard(
      'Guide outcomes',
      `${formatQuantity(requestCount, 'request')}, as seen by the app.`,
      renderBarList(outcomeBars, 'Nobody asked the Guide.'),
    ),
    renderCard(
      'Storage faults',
      'Trouble with the data kept on a phone.',
      renderBarList(faultBars, 'No fault was reported.'),
    ),
  ]);
}

export function renderNoteSection(notes: readonly SharedNote[]): Html {
  const items = notes.map(
    ({ date, styleId, note }) =>
      html`<li>
        <blockquote dir="auto">${note}</blockquote>
        <small>${findStyle(styleId)?.name ?? 'No style'} · ${formatDate(date)}</small>
      </li>`,
  );
  const caption =
    `From people who opted in, newest first, at most ${MAX_NOTE_COUNT}. ` +
    `The server deletes a note after ${RETENTION.noteDays} days, so delete this file once it is read.`;
  const body =
    notes.length > 0
      ? html`<ul class="notes">
          ${items}
        </ul>`
      : renderEmptyState('No note was shared.');
  return renderSection('In their own words', [renderCard('Tasting notes', caption, body, 'full')]);
}
