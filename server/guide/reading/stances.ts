import { getStyle } from '@/data/catalog';

import { hasQuality } from '../taste/qualities';
import { CLOSING_NEGATIONS, COPULAS, type Cue, OPENING_NEGATIONS } from '../vocabulary/grammar';
import { BEER_SKEPTIC } from '../vocabulary/moods';
import { findBackgroundTerms } from './background';
import { splitClauses } from './clauses';
import { isCue } from './cues';
import { findCriticizedTerms } from './remarks';
import { findLoweredScales } from './scales';
import {
  findAntecedents,
  findGradedFlavors,
  findSubjects,
  getPreceding,
  isAboutBeer,
  readScope,
  type Scope,
  type Slot,
} from './scope';
import type { Mention, Stance, Token } from './types';
import { findRejectedTerms } from './verdicts';
import { createWordSet } from './words';

const copulas = createWordSet(COPULAS);
const openingNegations = createWordSet(OPENING_NEGATIONS);
const closingNegations = createWordSet(CLOSING_NEGATIONS);

function setStance(mentions: readonly Mention[], stance: Stance): void {
  for (const mention of mentions) mention.stance = stance;
}

function isPrecededBy(slots: readonly Slot[], index: number, ...cues: Cue[]): boolean {
  const previous = getPreceding(slots, index).find(
    ({ sense }) => sense && !isCue(sense, 'beer', 'taste', 'with', 'neutral'),
  );
  return isCue(previous?.sense, ...cues);
}

function applyNegation(slots: readonly Slot[], index: number): Scope {
  const scope = readScope(slots, index);
  for (const object of scope.objects) {
    const neighbors = [slots[object.tokenIndex - 1], slots[object.tokenIndex + 1]];
    const isLacking = neighbors.some((slot) => isCue(slot?.sense, 'sufficiency'));
    object.stance = isLacking ? 'more' : 'avoided';
  }
  return scope;
}

function applyPlainNegation(slots: readonly Slot[], index: number): void {
  // "It isn't summer without a witbier" is a double negative.
  if (
    slots[index]?.text === 'without' &&
    getPreceding(slots, index)
      .slice(1, 3)
      .some(({ sense }) => isCue(sense, 'negation')) &&
    slots[index - 1]?.sense?.kind !== 'flavor'
  )
    return;
  applyNegation(slots, index);
}

function isNegated(slots: readonly Slot[], index: number): boolean {
  return isCue(slots[index - 1]?.sense, 'negation');
}

function applyDislike(slots: readonly Slot[], slot: Slot, index: number): void {
  if (isNegated(slots, index)) return;
  const { objects, gap, namesBeer } = applyNegation(slots, index);
  if (objects.length === 0 && gap === 0 && namesBeer) {
    slot.mention = {
      kind: 'occasion',
      entry: BEER_SKEPTIC,
      label: '',
      stance: 'wanted',
      tokenIndex: index,
    };
  }
}

function applyExcess(slots: readonly Slot[], index: number): void {
  const flavors = findGradedFlavors(slots, index);
  const isComplaint = flavors.some(({ stance }) => stance === 'wanted');
  setStance(flavors, 'moderated');
  const hasCopula = getPreceding(slots, index)
    .slice(0, 3)
    .some(({ text }) => copulas.has(text));
  // "Guinness is too heavy" and "Guinness is too full-on" also rule out Guinness.
  if (!isComplaint && (flavors.length > 0 || !hasCopula || isNegated(slots, index))) return;
  const subjects = [...findSubjects(slots, index), ...findAntecedents(slots, index)];
  for (const subject of subjects.filter(({ stance }) => stance === 'wanted')) {
    if (subject.kind === 'styles') subject.stance = 'baseline';
    else if (subject.kind === 'flavor' && hasCopula && index - subject.tokenIndex <= 4)
      subject.stance = 'moderated';
  }
}

function applyMore(slots: readonly Slot[], index: number): void {
  const [flavor] = findGradedFlavors(slots, index);
  // "Nothing stronger than Guinness" asks for the opposite of "stronger".
  if (flavor) flavor.stance = flavor.stance === 'avoided' ? 'less' : 'more';
}

function applyAlternative(slots: readonly Slot[], index: number): void {
  const previous = slots[index - 1]?.mention;
  if (previous?.kind !== 'flavor' || previous.stance !== 'wanted') return;
  const { objects } = readScope(slots, index);
  if (objects[0]?.kind === 'flavor') setStance([previous, objects[0]], 'optional');
}

/** "I hate stouts, change my mind" asks for a stout. A disliked taste, such as bitterness, stays out. */
function applyRetraction(slots: readonly Slot[], index: number): void {
  const mention = getPreceding(slots, index).find((slot) => slot.mention)?.mention;
  const isCategory =
    mention?.kind === 'styles' ||
    (mention?.kind === 'flavor' && mention.entry.qualities[0] === 'dark');
  if (isCategory && mention.stance === 'avoided') mention.stance = 'wanted';
}

/** "Sours put me off, and so does smoke" gives the second term the stance of the first. */
function applyRepetition(slots: readonly Slot[], index: number): void {
  const earlier = getPreceding(slots, index).find(({ mention }) => mention && isAboutBeer(mention));
  if (earlier?.mention && isUnwanted(earlier.mention))
    setStance(readScope(slots, index).objects, 'avoided');
}

function applyComparison(slots: readonly Slot[], index: number): void {
  const { objects } = readScope(slots, index);
  // "I'd rather go thirsty than drink an IPA" compares nothing.
  if (getPreceding(slots, index).some(({ text }) => text === 'rather' || text === 'sooner')) {
    setStance(objects, 'avoided');
    return;
  }
  setStance(
    objects.filter(({ kind }) => kind === 'styles'),
    'baseline',
  );
  setStance(findGradedFlavors(slots, index), 'moderated');
}

function isClauseEdge(slot: Slot | undefined): boolean {
  return !slot || isCue(slot.sense, 'stop', 'comma', 'reset', 'and', 'approval');
}

function applyEdgeNegation(slots: readonly Slot[], { text }: Slot, index: number): void {
  const [previous, next] = [slots[index - 1], slots[index + 1]];
  if (openingNegations.has(text) && isClauseEdge(previous) && next?.mention?.kind === 'styles')
    setStance(readScope(slots, index).objects, 'avoided');
  if (closingNegations.has(text) && isClauseEdge(next) && previous?.mention)
    setStance(findSubjects(slots, index), 'avoided');
}

function applyCue(slots: readonly Slot[], slot: Slot, index: number): void {
  applyEdgeNegation(slots, slot, index);
  if (slot.sense?.kind !== 'cue') return;
  switch (slot.sense.cue) {
    case 'negation':
      applyPlainNegation(slots, index);
      break;
    case 'dislike':
      applyDislike(slots, slot, index);
      break;
    case 'exception':
      if (!isPrecededBy(slots, index, 'negation', 'dislike')) applyNegation(slots, index);
      break;
    case 'tolerance':
      setStance(readScope(slots, index).objects, 'tolerated');
      break;
    case 'acceptance':
      setStance(
        findSubjects(slots, index).filter(({ stance }) => stance === 'wanted'),
        'tolerated',
      );
      break;
    case 'retraction':
      applyRetraction(slots, index);
      break;
    case 'excess':
      applyExcess(slots, index);
      break;
    case 'less':
    case 'least':
      setStance(findGradedFlavors(slots, index), slot.sense.cue);
      break;
    case 'repetition':
      applyRepetition(slots, index);
      break;
    case 'reduction':
      setStance(findSubjects(slots, index), 'avoided');
      break;
    case 'more':
      applyMore(slots, index);
      break;
    case 'or':
      applyAlternative(slots, index);
      break;
    case 'than':
      applyComparison(slots, index);
      break;
  }
}

/** "Duvel but sessionable" asks for something weaker than Duvel, not for the weakest beer. */
function relateToNamedBeer(slots: readonly Slot[]): void {
  const mentions = slots.flatMap(({ mention }) => (mention?.stance === 'wanted' ? mention : []));
  const namesStrongBeer = mentions.some(
    (mention) =>
      mention.kind === 'styles' &&
      mention.role === 'beer' &&
      mention.styleIds.every((id) => hasQuality(getStyle(id), 'strong')),
  );
  if (!namesStrongBeer) return;
  setStance(
    mentions.filter(
      (mention) => mention.kind === 'flavor' && mention.entry.qualities[0] === 'lowAlcohol',
    ),
    'more',
  );
}

export function isDesired({ stance }: { stance: Stance }): boolean {
  return stance === 'wanted' || stance === 'optional' || stance === 'more';
}

export function isUnwanted({ stance }: { stance: Stance }): boolean {
  return stance === 'avoided' || stance === 'moderated' || stance === 'less' || stance === 'least';
}

/**
 * Returns the terms among `tokens`, each with the person's stance toward it. A journal note only
 * describes, so "the bitterness is firm" implies no dislike there.
 */
export function readMentions(tokens: readonly Token[], source: 'request' | 'note'): Mention[] {
  const slots = tokens.map(({ text, sense }, tokenIndex): Slot => {
    if (!sense || sense.kind === 'cue') return { text, sense, mention: undefined };
    const stance = sense.kind === 'flavor' ? sense.initialStance : 'wanted';
    return { text, sense, mention: { stance, tokenIndex, ...sense } };
  });
  const clauses = splitClauses(slots);
  setStance(findRejectedTerms(clauses), 'avoided');
  slots.forEach((slot, index) => applyCue(slots, slot, index));
  if (source === 'request') {
    setStance(findCriticizedTerms(clauses), 'avoided');
    setStance(findLoweredScales(clauses), 'least');
  }
  relateToNamedBeer(slots);
  const background = findBackgroundTerms(clauses);
  return slots.flatMap(({ mention }) => (mention && !background.has(mention) ? mention : []));
}
