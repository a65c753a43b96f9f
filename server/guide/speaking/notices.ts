import type { Style } from '@/content/types';

import { QUALITIES, type QualityId } from '../taste/qualities';
import type { Diet } from '../vocabulary/intents';
import { formatList } from './format';
import type { SentencePlan } from './types';

export type Situation = {
  /** Varies the wording between requests while keeping each answer reproducible. */
  seedText: string;
  isUnderstood: boolean;
  diets: readonly Diet[];
  concessions: readonly string[];
  /** Dislikes that were judged leniently, because the request also asks for what brings them. */
  relaxedQualityIds: readonly QualityId[];
  /** The request asks about a journal that has nothing to go on. */
  lacksJournal: boolean;
};

type Notice = { firstPick: readonly string[]; laterPicks: readonly string[] };

export const UNREADABLE_MESSAGE =
  'Sorry, I couldn’t make that out, and I only read English. Try a dish, a flavor or a mood, like “fish tacos”, “something dark and smooth” or “rainy night in”.';

const NOT_UNDERSTOOD: Notice = {
  firstPick: [
    'I didn’t catch that, so these are house picks; name a dish, a flavor or a mood and I’ll do better.',
    'Sorry, I didn’t catch that: tell me what you’re eating or usually drink, and meanwhile here’s a house pick.',
  ],
  laterPicks: [
    'Here’s another house pick while you think.',
    'This house pick goes in a different direction.',
  ],
};

const CONCESSION: Notice = {
  firstPick: [
    'Nothing on my list does all of that, so I had to bend on {subject}, and this comes closest.',
    'I couldn’t find a style that fits all of it and had to bend on {subject}; this is the nearest.',
  ],
  laterPicks: ['This one bends on {subject} too.', 'Again it’s a compromise on {subject}.'],
};

const RELAXED_DISLIKE: Notice = {
  firstPick: [
    'What you’re after always brings some {subject}, so I bent a little there, and this has about the least.',
    'I had to give a little on {subject} to get you the rest, but this is as gentle as it comes.',
  ],
  laterPicks: [
    'This one has some {subject} as well, so ask for a taste first.',
    'Here I’ve bent a little on {subject}.',
  ],
};

const NO_JOURNAL: Notice = {
  firstPick: ['I have no ratings of yours to go on, so let’s start with a house pick.'],
  laterPicks: [],
};

const DIET_NOTICES: Record<Diet, Notice> = {
  alcoholFree: {
    firstPick: [
      'Every style on my list normally contains alcohol, but this one is widely made alcohol-free; look for 0.0% on the label, as some versions keep up to 0.5%.',
    ],
    laterPicks: [
      'Ask for the alcohol-free version by name, because the regular one isn’t.',
      'This also comes alcohol-free, but only where the label says so.',
    ],
  },
  glutenFree: {
    firstPick: [
      'All my styles are normally brewed with barley or wheat, so you’d need a version labeled gluten-free, which is not the same as gluten-reduced.',
    ],
    laterPicks: [
      'Some brewers make this one gluten-free, but the regular kind contains gluten.',
      'Only a bottle labeled gluten-free will do here as well.',
    ],
  },
};

/** Returns what must be admitted before the pick at `rank` is praised. */
export function listNotices(
  { isUnderstood, diets, concessions, relaxedQualityIds, lacksJournal }: Situation,
  style: Style,
  rank: number,
): SentencePlan[] {
  const planNotice = ({ firstPick, laterPicks }: Notice, subjects: readonly string[] = []) => ({
    phrasings: rank === 0 ? firstPick : laterPicks,
    subject: formatList(subjects),
    isRequired: true,
  });
  const remainingDislikes = relaxedQualityIds
    .map((qualityId) => QUALITIES[qualityId])
    .flatMap(({ noun, isNoticeable }) => (isNoticeable?.(style) ? noun : []));

  const plans = diets.map((diet) => planNotice(DIET_NOTICES[diet]));
  if (!isUnderstood) plans.push(planNotice(NOT_UNDERSTOOD));
  if (concessions.length > 0) plans.push(planNotice(CONCESSION, concessions));
  else if (remainingDislikes.length > 0) plans.push(planNotice(RELAXED_DISLIKE, remainingDislikes));
  if (lacksJournal) plans.push(planNotice(NO_JOURNAL));
  return plans.filter(({ phrasings }) => phrasings.length > 0);
}
