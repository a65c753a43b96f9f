import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { addLocalDays, type LocalDate, parseLocalDate } from '@/data/dates';

import { formatCount, formatDate, formatPercent, formatQuantity } from './formatting';
import { html, type Html } from './html';
import type { DailyActivity, ReportOptions, ReturnRate } from './types';

const PLOT_HEIGHT = 200;
const GRID_INTERVAL_COUNT = 4;
const MAX_DATE_LABEL_COUNT = 6;
const COLUMN_FILL_RATIO = 0.76;

/** Returns a round whole number such that the grid's top line is at or above `maxCount`. */
function computeGridStep(maxCount: number): number {
  const minStep = Math.ceil(maxCount / GRID_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return Math.ceil(minStep / magnitude) * magnitude;
}

/** Horizontal positions are percentages, so the chart fills its card without scaling its text. */
export function renderActivityChart(
  days: readonly DailyActivity[],
  { from, to }: ReportOptions,
): Html {
  const getDayIndex = (date: LocalDate) =>
    differenceInCalendarDays(parseLocalDate(date), parseLocalDate(from));
  const dayCount = getDayIndex(to) + 1;
  const maxCount = Math.max(...days.map(({ activeCount }) => activeCount));
  const gridStep = computeGridStep(maxCount);
  const scaleDays = (value: number) => `${((100 * value) / dayCount).toFixed(3)}%`;
  const scaleCount = (count: number) => (PLOT_HEIGHT * count) / (gridStep * GRID_INTERVAL_COUNT);

  const gridLines = Array.from({ length: GRID_INTERVAL_COUNT + 1 }, (_, index) => {
    const y = PLOT_HEIGHT - scaleCount(index * gridStep);
    return html`<line x2="100%" y1="${y}" y2="${y}" />
      <text x="-8" y="${y + 4}" text-anchor="end">${formatCount(index * gridStep)}</text>`;
  });

  const renderColumn = (date: LocalDate, count: number, className: string) =>
    html`<rect
      class="${className}"
      x="${scaleDays(getDayIndex(date) + (1 - COLUMN_FILL_RATIO) / 2)}"
      y="${PLOT_HEIGHT - scaleCount(count)}"
      width="${scaleDays(COLUMN_FILL_RATIO)}"
      height="${scaleCount(count)}"
    />`;
  const columns = days.map(({ date, activeCount, newCount }) => {
    const tooltip = `${formatDate(date)}: ${formatCount(activeCount)} active, ${formatCount(newCount)} new`;
    return html`<g class="day">
      <title>${tooltip}</title>
      ${renderColumn(date, activeCount, 'returning')} ${renderColumn(date, newCount, 'new')}
    </g>`;
  });

  const labelInterval = Math.ceil(dayCount / MAX_DATE_LABEL_COUNT);
  const labelPattern = labelInterval > 31 ? 'MMM yyyy' : 'MMM d';
  const dateLabels = Array.from({ length: Math.ceil(dayCount / labelInterval) }, (_, index) => {
    const dayIndex = index * labelInterval;
    return html`<text x="${scaleDays(dayIndex + 0.5)}" y="${PLOT_HEIGHT + 20}" text-anchor="middle"
      >${formatDate(addLocalDays(from, dayIndex), labelPattern)}</text
    >`;
  });

  const description = `Active installs per day, with a peak of ${formatCount(maxCount)}`;
  return html`<div class="chart">
      <svg width="100%" height="${PLOT_HEIGHT}" role="img" aria-label="${description}">
        ${gridLines} ${columns}
        <g class="dates">${dateLabels}</g>
      </svg>
    </div>
    <p class="legend"><i class="returning"></i>Returning <i class="new"></i>New</p>`;
}

export function renderReturnRing({ dayOffset, eligibleCount, returnedCount }: ReturnRate): Html {
  const fraction = eligibleCount > 0 ? returnedCount / eligibleCount : 0;
  const detail =
    eligibleCount > 0
      ? `${formatCount(returnedCount)} of ${formatCount(eligibleCount)}`
      : 'None old enough';
  return html`<figure class="ring">
    <svg viewBox="0 0 100 100">
      <circle cx="50" cy="50" r="44" />
      <circle class="arc" cx="50" cy="50" r="44" pathLength="1" stroke-dasharray="${fraction} 1" />
      <text x="50" y="58" text-anchor="middle">${formatPercent(returnedCount, eligibleCount)}</text>
    </svg>
    <figcaption>
      <b>After ${formatQuantity(dayOffset, 'day')}</b> <small>${detail}</small>
    </figcaption>
  </figure>`;
}
