import type { Style } from '@/content/types';
import { getMetricMidpoint, type Metric } from '@/data/styleMetrics';

const listFormat = new Intl.ListFormat('en-US');

export function formatList(items: readonly string[]): string {
  return items.length < 3 ? items.join(' and ') : listFormat.format(items);
}

/** Rounds down, so that a style within "under 5%" is never printed as 5%. */
export function formatMetric(style: Style, metric: Metric): string {
  const hundredths = Math.round(getMetricMidpoint(style, metric) * 100);
  if (metric === 'abv') return `${Math.floor(hundredths / 10) / 10}%`;
  return `${Math.floor(hundredths / 100)} ${metric.toUpperCase()}`;
}

type Slots = { style: Style; subject?: string; detail?: string };

/** Fills `{style}`, `{aStyle}`, `{subject}` and `{detail}`, and capitalizes the sentence. */
export function fillPhrasing(
  phrasing: string,
  { style, subject = '', detail = '' }: Slots,
): string {
  const article = /^[AEIOU]/.test(style.name) ? 'an' : 'a';
  const values: Record<string, string> = {
    style: style.name,
    aStyle: `${article} ${style.name}`,
    subject,
    detail,
  };
  const sentence = phrasing.replace(/\{(\w+)\}/g, (slot, name: string) => values[name] ?? slot);
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}
