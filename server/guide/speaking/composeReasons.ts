import type { Style } from '@/content/types';
import type { Recommendation } from '@/data/guide/contract';

import { PAIRING_RULES } from '../scoring/pairingRules';
import type { Evidence, ScoredStyle, Topic } from '../scoring/types';
import { findContrast } from '../taste/comparatives';
import { CONTRAST_PHRASINGS } from './contrastPhrasings';
import { listNotices, type Situation } from './notices';
import { PAIRING_PHRASINGS } from './pairingPhrasings';
import { FIRST_PICK_PHRASINGS, LATER_PICK_PHRASINGS, REQUEST_PHRASINGS } from './requestPhrasings';
import { STYLE_ASIDES } from './styleAsides';
import { TASTE_LINES } from './tasteLines';
import type { SentencePlan } from './types';
import { hashToFraction, type UsedWording, writeReason } from './writeReason';

const MAX_SENTENCE_COUNT = 3;
/** Below this, a rule concerns a garnish and would misdescribe the dish that it names. */
const MIN_RULE_POINTS = 0.12;

const PHRASINGS: Record<Topic, readonly string[]> = { ...REQUEST_PHRASINGS, ...PAIRING_PHRASINGS };

/** Topics that mostly repeat the request, which an answer should not do three times. */
const ECHOING_TOPICS: readonly Topic[] = [
  'flavor',
  'occasion',
  'occasionPick',
  'orderedStyle',
  'excludedStyle',
  'house',
];

/** Topics that give no reason, and so add nothing to another remark. */
const LEAD_ONLY_TOPICS: readonly Topic[] = ['house', 'dish', 'dishWeight'];

/** Topics that state a figure, which differs for each pick. */
const FIGURE_TOPICS: readonly Topic[] = ['limit', 'limitWarning', 'strength'];

type Outline = (SentencePlan | undefined)[];

type Remark = Evidence & { topic: Topic };

/** What the answer has said so far, so that its reasons do not repeat one another. */
type History = UsedWording & { firstStyle: Style; topics: Set<Topic> };

function isSpeakable(evidence: Evidence, { diets }: Situation): evidence is Remark {
  const { topic, points } = evidence;
  if (!topic || points <= 0) return false;
  if (FIGURE_TOPICS.includes(topic)) return !diets.includes('alcoholFree');
  return !(topic in PAIRING_RULES) || points >= MIN_RULE_POINTS;
}

/** What the person asked for comes first, and a reason why outranks a bare recommendation. */
function getPriority({ topic, points }: Remark, history: History): number {
  if (topic === 'comparison') return 200;
  // A warning is no answer to open with.
  if (topic === 'hopsRaiseHeat' && history.topics.size === 0) return 1;
  if (topic in PAIRING_RULES) return (history.topics.has(topic) ? 1 : 100) + points;
  if (topic === 'house') return -1;
  if (topic === 'journalFavorite' || topic === 'journalNeighbor') return 0.9;
  if (topic.startsWith('journal')) return (history.topics.has(topic) ? 0 : 0.5) + points / 100;
  return (topic === 'limit' || topic === 'limitWarning' ? 4 : 1) + points;
}

function planRemarks(
  { evidence }: ScoredStyle,
  rank: number,
  situation: Situation,
  history: History,
): (SentencePlan & Remark)[] {
  const remarks = evidence
    .filter((item) => isSpeakable(item, situation))
    .sort((first, second) => getPriority(second, history) - getPriority(first, history));
  const [lead] = remarks;
  if (!lead) return [];
  const warning = remarks.find((remark) => remark !== lead && remark.topic === 'limitWarning');
  const support =
    warning ??
    remarks.find(
      ({ topic, subject, detail }) =>
        !LEAD_ONLY_TOPICS.includes(topic) &&
        topic !== lead.topic &&
        (subject ?? detail) !== (lead.subject ?? lead.detail) &&
        (FIGURE_TOPICS.includes(topic) || !history.topics.has(topic)),
    );
  const rankedPhrasings: Partial<Record<Topic, readonly string[]>> =
    rank === 0 ? FIRST_PICK_PHRASINGS : LATER_PICK_PHRASINGS;
  return (support ? [lead, support] : [lead]).map((remark) => {
    const { topic } = remark;
    history.topics.add(topic);
    const ranked = remark === lead ? (rankedPhrasings[topic] ?? []) : [];
    const isDirectAnswer = rank === 0 && ranked.length > 0;
    return {
      ...remark,
      isRequired: topic === 'limitWarning',
      phrasings: isDirectAnswer ? ranked : [...ranked, ...PHRASINGS[topic]],
    };
  });
}

function planContrast(style: Style, firstStyle: Style): SentencePlan | undefined {
  const qualityId = findContrast(style, firstStyle);
  return qualityId && { phrasings: CONTRAST_PHRASINGS[qualityId], subject: firstStyle.name };
}

function planReason(
  pick: ScoredStyle,
  rank: number,
  situation: Situation,
  history: History,
): SentencePlan[] {
  const taste = { phrasings: TASTE_LINES[pick.style.id] };
  const aside = { phrasings: STYLE_ASIDES[pick.style.id] };
  const notices = listNotices(situation, pick.style, rank);
  const [lead, support] = situation.isUnderstood ? planRemarks(pick, rank, situation, history) : [];
  const contrast = planContrast(pick.style, history.firstStyle);
  const isLeadNeeded = lead !== undefined && !ECHOING_TOPICS.includes(lead.topic);

  const fullOutline: Outline = [lead, taste, support ?? aside];
  // The later picks take different outlines, so that no answer has one rhythm throughout.
  const laterOutlines: Outline[] = [
    fullOutline,
    isLeadNeeded ? [taste, lead, support ?? contrast] : [taste, support ?? contrast, aside],
    lead ? [lead, taste, support] : [taste, aside],
    isLeadNeeded ? [taste, lead, support] : [lead, taste, contrast ?? aside],
    [lead, taste, support ?? contrast ?? aside],
    isLeadNeeded ? [taste, lead, support ?? aside] : [taste, support ?? aside],
  ];
  const offset = Math.floor(hashToFraction(situation.seedText) * laterOutlines.length);
  let plans = rank === 0 ? fullOutline : laterOutlines[(offset + rank) % laterOutlines.length];
  const warnings = [lead, support].filter((plan) => plan?.isRequired);
  if (notices.length > 0) plans = [...new Set([...notices, ...warnings, taste, lead])];
  return (plans ?? []).filter((plan) => plan !== undefined).slice(0, MAX_SENTENCE_COUNT);
}

export function composeReasons(
  picks: readonly ScoredStyle[],
  situation: Situation,
): Recommendation[] {
  const firstStyle = picks[0]?.style;
  if (!firstStyle) return [];
  const history: History = {
    firstStyle,
    topics: new Set(),
    phrasings: new Set(),
    openings: new Set(),
  };
  return picks.map((pick, rank) => {
    const plans = planReason(pick, rank, situation, history);
    return {
      styleId: pick.style.id,
      reason: writeReason(plans, pick.style, situation.seedText, history),
    };
  });
}
