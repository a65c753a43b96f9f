import { type Cue, FILLER_WORDS, PRONOUNS } from '../vocabulary/grammar';
import { BEER_SKEPTIC } from '../vocabulary/moods';
import { isCue } from './senses';
import type { Mention, Stance, Token } from './types';
import { createWordSet } from './words';

/** Bounds the search on either side of a cue, which keeps reading linear in the text's length. */
const MAX_SCOPE_LENGTH = 24;
/** How many unknown content words may separate a cue from its object. */
const MAX_GAP = 3;

const fillerWords = createWordSet(FILLER_WORDS);
const pronouns = createWordSet(PRONOUNS);

/** A token with the mention that cues update. Only terms have one. */
type Slot = Token & { mention: Mention | undefined };

function isAboutBeer({ kind }: Mention): boolean {
  return kind === 'flavor' || kind === 'styles' || kind === 'drink';
}

/** Nobody asks for less of these, so "not bitter and refreshing" negates only the first term. */
function isPraise(mention: Mention): boolean {
  return (
    mention.kind === 'flavor' &&
    ['refreshing', 'easygoing', 'smooth', 'crisp', 'flavorful', 'lowAlcohol'].includes(
      mention.entry.qualities[0],
    )
  );
}

function getFollowing(slots: readonly Slot[], index: number): Slot[] {
  return slots.slice(index + 1, index + 1 + MAX_SCOPE_LENGTH);
}

function getPreceding(slots: readonly Slot[], index: number): Slot[] {
  return slots.slice(Math.max(0, index - MAX_SCOPE_LENGTH), index).reverse();
}

/** True for the rest of "no IPAs, sours or stouts", false for that of "not bitter, fruity". */
function continuesList(rest: readonly Slot[], objects: readonly Mention[]): boolean {
  const items: Mention[] = [];
  let hasOr = false;
  for (const { text, sense, mention } of rest) {
    if (mention && isAboutBeer(mention) && !isPraise(mention)) items.push(mention);
    else if (isCue(sense, 'or')) hasOr = true;
    else if (
      text === 'just' ||
      !(isCue(sense, 'comma', 'and', 'beer', 'taste') || fillerWords.has(text))
    ) {
      if (isCue(sense, 'acceptance')) return false;
      break;
    }
  }
  if (items.length === 0) return false;
  const isStyleList = [...objects, ...items].every(({ kind }) => kind === 'styles');
  return hasOr || (isStyleList && objects.length + items.length >= 3);
}

type Scope = { objects: Mention[]; gap: number; namesBeer: boolean };

/** Finds the terms that the cue at `index` governs, reading forward to the end of its clause. */
function readScope(slots: readonly Slot[], index: number): Scope {
  const following = getFollowing(slots, index);
  const scope: Scope = { objects: [], gap: 0, namesBeer: false };
  let hasPronoun = false;
  for (const [offset, { text, sense, mention }] of following.entries()) {
    const hasObject = scope.objects.length > 0;
    if (mention) {
      const isInScope = isAboutBeer(mention)
        ? !(hasObject && isPraise(mention))
        : !hasObject && scope.gap === 0;
      // In "not too bitter IPA" the style is what is being ordered.
      const isHeadNoun = mention.kind === 'styles' && isCue(following[offset - 2]?.sense, 'excess');
      if (!isInScope || isHeadNoun) break;
      scope.objects.push(mention);
      if (!isAboutBeer(mention)) break;
    } else if (isCue(sense, 'comma')) {
      if (!hasObject || !continuesList(following.slice(offset + 1), scope.objects)) break;
    } else if (isCue(sense, 'desire', 'with', 'more') || text === 'just') {
      const isExample = text === 'like' || isCue(following[offset - 1]?.sense, 'or');
      if (!isExample && (hasObject || hasPronoun || scope.gap > 0)) break;
    } else if (isCue(sense, 'beer')) {
      scope.namesBeer = true;
    } else if (sense && !isCue(sense, 'and', 'or', 'taste', 'excess', 'neutral', 'sufficiency')) {
      break;
    } else if (pronouns.has(text)) {
      hasPronoun = true;
    } else if (!sense && !fillerWords.has(text) && ++scope.gap > MAX_GAP) {
      break;
    }
  }
  return scope;
}

/** Finds the nearest run of terms before `index`, as in "sours and IPAs? Not for me". */
function findSubjects(slots: readonly Slot[], index: number): Mention[] {
  const subjects: Mention[] = [];
  let boundaryCount = 0;
  let conjunctCount = 0;
  for (const { sense, mention } of getPreceding(slots, index)) {
    if (mention) {
      if (!isAboutBeer(mention)) break;
      subjects.push(mention);
    } else if (subjects.length === 0) {
      if (isCue(sense, 'stop', 'comma') && ++boundaryCount > 1) break;
    } else if (isCue(sense, 'and')) {
      conjunctCount = subjects.length;
    } else if (isCue(sense, 'desire')) {
      // What the person has just asked for is not the subject: "I love stouts and sours suck".
      return boundaryCount > 0 ? [] : subjects.slice(0, conjunctCount || undefined);
    } else if (isCue(sense, 'stop', 'comma', 'reset')) {
      break;
    }
  }
  return subjects;
}

/** Finds the flavor right after a degree word, as in "less bitter" or "too much roast". */
function findGradedFlavors(slots: readonly Slot[], index: number): Mention[] {
  const flavors: Mention[] = [];
  for (const { text, sense, mention } of getFollowing(slots, index)) {
    if (mention?.kind === 'flavor' && !(flavors.length > 0 && isPraise(mention)))
      flavors.push(mention);
    else if (!(flavors.length > 0 ? isCue(sense, 'and', 'or') : fillerWords.has(text))) break;
  }
  return flavors;
}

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

function applyDislike(slots: readonly Slot[], slot: Slot, index: number): void {
  const { objects, gap, namesBeer } = applyNegation(slots, index);
  if (objects.length > 0 || gap > 0) return;
  if (namesBeer) {
    slot.mention = {
      kind: 'occasion',
      entry: BEER_SKEPTIC,
      label: '',
      stance: 'wanted',
      tokenIndex: index,
    };
  } else {
    setStance(findSubjects(slots, index), 'avoided');
  }
}

function applyExcess(slots: readonly Slot[], index: number): void {
  const flavors = findGradedFlavors(slots, index);
  const isComplaint = flavors.some(({ stance }) => stance === 'wanted');
  setStance(flavors, 'moderated');
  if (!isComplaint) return;
  // "Guinness is too heavy" also rules out Guinness.
  const subjects = findSubjects(slots, index);
  setStance(
    subjects.filter(({ kind, stance }) => kind === 'styles' && stance === 'wanted'),
    'baseline',
  );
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

function applyCue(slots: readonly Slot[], slot: Slot, index: number): void {
  if (slot.sense?.kind !== 'cue') return;
  switch (slot.sense.cue) {
    case 'negation':
      applyNegation(slots, index);
      break;
    case 'dislike':
      applyDislike(slots, slot, index);
      break;
    case 'exception':
      if (!isPrecededBy(slots, index, 'negation', 'dislike')) applyNegation(slots, index);
      break;
    case 'rejection':
      setStance(findSubjects(slots, index), 'avoided');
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
    case 'excess':
      applyExcess(slots, index);
      break;
    case 'less':
      setStance(findGradedFlavors(slots, index), 'less');
      break;
    case 'more':
      applyMore(slots, index);
      break;
    case 'or':
      applyAlternative(slots, index);
      break;
    case 'than':
      setStance(
        readScope(slots, index).objects.filter(({ kind }) => kind === 'styles'),
        'baseline',
      );
      setStance(findGradedFlavors(slots, index), 'moderated');
      break;
  }
}

export function isDesired({ stance }: { stance: Stance }): boolean {
  return stance === 'wanted' || stance === 'optional' || stance === 'more';
}

export function isUnwanted({ stance }: { stance: Stance }): boolean {
  return stance === 'avoided' || stance === 'moderated' || stance === 'less';
}

/** Returns the terms among `tokens`, each with the person's stance toward it. */
export function readMentions(tokens: readonly Token[]): Mention[] {
  const slots = tokens.map(({ text, sense }, tokenIndex): Slot => {
    if (!sense || sense.kind === 'cue') return { text, sense, mention: undefined };
    const stance = sense.kind === 'flavor' && sense.isComplaint ? 'avoided' : 'wanted';
    return { text, sense, mention: { stance, tokenIndex, ...sense } };
  });
  slots.forEach((slot, index) => applyCue(slots, slot, index));
  return slots.map(({ mention }) => mention).filter((mention) => mention !== undefined);
}
