import type { Story } from '@/content/stories';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

const WORDS_PER_MINUTE = 200;

/** Returns the line above a story's title: its date, its origin or its kind. */
export function getStoryCaption(story: Story): string {
  if (story.kind === 'style') return formatDate(story.weekStart, 'dayYear');
  return story.kind === 'origin' ? story.origin : t('discover.pairingCaption');
}

export function formatReadingTime({ body }: Story): string {
  const count = Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
  return t('discover.readingTime', { count });
}
