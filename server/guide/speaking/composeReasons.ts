import { crc32 } from 'node:zlib';

import type { Style } from '@/content/types';
import type { Recommendation } from '@/data/guide/contract';

import { PAIRING_RULES } from '../scoring/pairingRules';
import type { Evidence, ScoredStyle, Topic } from '../scoring/types';
import { fillPhrasing } from './format';
import { listNotices, type Situation } from './notices';
import { PAIRING_PHRASINGS } from './pairingPhrasings';
import { FIRST_PICK_PHRASINGS, LATER_PICK_PHRASINGS, REQUEST_PHRASINGS } from './requestPhrasings';
import { STYLE_ASIDES } from './styleAsides';
import { TASTE_LINES } from './tasteLines';
import type { SentencePlan } from './types';

const MAX_SENTENCE_COUNT = 3;
/** Below this, a rule concerns a garnish and would misdescribe the dish that it names. */
const MIN_RULE_POINTS = 0.12;

const PHRASINGS: Record<Topic, readonly string[]> = { ...REQUEST_PHRASINGS, ...PAIRING_PHRASINGS };

type Remark = Evidence & { topic: Topic };

/** What the answer has said so far, so that its reasons do not repeat one another. */
type History = { topics: Set<Topic>; phrasings: Set<string>; openings: Set<string> };

function isSpeakable(evidence: Evidence, { concessions, diets }: Situation): evidence is Remark {
  const { topic, points } = evidence;
  if (!topic || points <= 0) return false;
  if (topic === 'limit' || topic === 'strength')
    return !diets.includes('alcoholFree') && (topic === 'strength' || concessions.length === 0);
  return !(topic in PAIRING_RULES) || points >= MIN_RULE_POINTS;
}

/** What the person asked for comes first, and a reason why outranks a bare recommendation. */
function getPriority({ topic, points }: Remark, history: History): number {
  if (topic === 'comparison') return 200;
  if (topic in PAIRING_RULES) return (history.topics.has(topic) ? 1 : 100) + points;
  if (topic === 'house') return -1;
  if (topic.startsWith('journal')) return (history.topics.has(topic) ? 0 : 0.5) + points / 100;
  return (topic === 'limit' ? 4 : 1) + points;
}

function planRemarks(
  { evidence }: ScoredStyle,
  rank: number,
  situation: Situation,
  history: History,
): SentencePlan[] {
  const remarks = evidence
    .filter((item) => isSpeakable(item, situation))
    .sort((first, second) => getPriority(second, history) - getPriority(first, history));
  const [lead] = remarks;
  if (!lead) return [];
  const support = remarks.find(
    ({ topic, subject, detail }) =>
      topic !== 'house' &&
      topic !== lead.topic &&
      (subject ?? detail) !== (lead.subject ?? lead.detail) &&
      (topic === 'limit' || topic === 'strength' || !history.topics.has(topic)),
  );
  const rankedPhrasings: Partial<Record<Topic, readonly string[]>> =
    rank === 0 ? FIRST_PICK_PHRASINGS : LATER_PICK_PHRASINGS;
  return (support ? [lead, support] : [lead]).map((remark) => {
    const { topic, subject, detail } = remark;
    history.topics.add(topic);
    const ranked = remark === lead ? (rankedPhrasings[topic] ?? []) : [];
    return { phrasings: [...ranked, ...PHRASINGS[topic]], subject, detail };
  });
}

function planReason(
  pick: ScoredStyle,
  rank: number,
  situation: Situation,
  history: History,
): SentencePlan[] {
  const taste = { phrasings: TASTE_LINES[pick.style.id] };
  const aside = { phrasings: STYLE_ASIDES[pick.style.id] };
  const notices = listNotices(situation, rank);
  const [lead, support] = situation.isUnderstood ? planRemarks(pick, rank, situation, history) : [];
  if (notices.length > 0)
    return [...notices, taste, ...(lead ? [lead] : [])].slice(0, MAX_SENTENCE_COUNT);
  if (!lead) return [taste, aside];

  // One of the later picks opens on its taste, and the other stays short.
  const opensOnTaste = rank === 1 + (crc32(situation.seedText) % 2);
  const closing = support ?? (rank === 0 || opensOnTaste ? aside : undefined);
  return [...(opensOnTaste ? [taste, lead] : [lead, taste]), ...(closing ? [closing] : [])];
}

function getOpening(sentence: string): string {
  return sentence.split(/[ ,’]/, 1)[0] ?? '';
}

function listContentWords(sentence: string): string[] {
  return (
    sentence
      .toLowerCase()
      .match(/\p{L}{5,}/gu)
      ?.map((word) => word.slice(0, 5)) ?? []
  );
}

function writeReason(
  plans: readonly SentencePlan[],
  style: Style,
  seedText: string,
  history: History,
): string {
  const sentences: string[] = [];
  const seed = crc32(seedText + style.id);
  for (const { phrasings, subject, detail } of plans) {
    const usedOpenings =
      sentences.length === 0 ? history.openings : new Set(sentences.map(getOpening));
    const usedWords = new Set(sentences.flatMap(listContentWords));
    const options = phrasings.map((phrasing, index) => {
      const sentence = fillPhrasing(phrasing, { style, subject, detail });
      const cost =
        (usedOpenings.has(getOpening(sentence)) ? 20 : 0) +
        (history.phrasings.has(phrasing) ? 10 : 0) +
        listContentWords(sentence).filter((word) => usedWords.has(word)).length +
        (((seed >>> (4 * sentences.length)) + index) % phrasings.length) / phrasings.length;
      return { phrasing, sentence, cost };
    });
    const best = options.reduce((cheapest, option) =>
      option.cost < cheapest.cost ? option : cheapest,
    );
    if (sentences.length === 0) history.openings.add(getOpening(best.sentence));
    history.phrasings.add(best.phrasing);
    sentences.push(best.sentence);
  }
  return sentences.join(' ');
}

export function composeReasons(
  picks: readonly ScoredStyle[],
  situation: Situation,
): Recommendation[] {
  const history: History = { topics: new Set(), phrasings: new Set(), openings: new Set() };
  return picks.map((pick, rank) => {
    const plans = planReason(pick, rank, situation, history);
    return {
      styleId: pick.style.id,
      reason: writeReason(plans, pick.style, situation.seedText, history),
    };
  });
}
