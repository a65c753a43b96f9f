import type { Diet } from '../vocabulary/intents';
import { formatList } from './format';
import type { SentencePlan } from './types';

export type Situation = {
  /** Varies the wording between requests while keeping each answer reproducible. */
  seedText: string;
  isUnderstood: boolean;
  diets: readonly Diet[];
  concessions: readonly string[];
  /** The request asks about a journal that has nothing to go on. */
  lacksJournal: boolean;
};

type Notice = { firstPick: readonly string[]; laterPicks: readonly string[] };

const NOT_UNDERSTOOD: Notice = {
  firstPick: [
    'I didn’t catch that, so these are house picks; name a dish, a flavor or a mood in English and I’ll do better.',
    'Sorry, I didn’t catch that: tell me in English what you’re eating or usually drink, and meanwhile here’s a house pick.',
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
  { isUnderstood, diets, concessions, lacksJournal }: Situation,
  rank: number,
): SentencePlan[] {
  const notices = diets.map((diet) => DIET_NOTICES[diet]);
  if (!isUnderstood) notices.push(NOT_UNDERSTOOD);
  if (concessions.length > 0) notices.push(CONCESSION);
  if (lacksJournal) notices.push(NO_JOURNAL);
  return notices
    .map(({ firstPick, laterPicks }) => ({
      phrasings: rank === 0 ? firstPick : laterPicks,
      subject: formatList(concessions),
    }))
    .filter(({ phrasings }) => phrasings.length > 0);
}
