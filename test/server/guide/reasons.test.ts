import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import * as fc from 'fast-check';

import { STYLES } from '@/content/styles';
import { getStyle } from '@/data/catalog';
import { getMetricRange } from '@/data/styleMetrics';
import { LEXICON } from '@/server/guide/reading/lexicon';
import { PAIRING_RULES } from '@/server/guide/scoring/pairingRules';
import { CONTRAST_PHRASINGS } from '@/server/guide/speaking/contrastPhrasings';
import { PAIRING_PHRASINGS } from '@/server/guide/speaking/pairingPhrasings';
import {
  FIRST_PICK_PHRASINGS,
  LATER_PICK_PHRASINGS,
  REQUEST_PHRASINGS,
} from '@/server/guide/speaking/requestPhrasings';
import { STYLE_ASIDES } from '@/server/guide/speaking/styleAsides';
import { TASTE_LINES } from '@/server/guide/speaking/tasteLines';
import { hasQuality, QUALITIES } from '@/server/guide/taste/qualities';
import { OCCASION_ENTRIES } from '@/server/guide/vocabulary';

import { findFalseClaims } from './claims';
import { recommend } from './recommend';

const GENERAL_PHRASINGS = [REQUEST_PHRASINGS, FIRST_PICK_PHRASINGS, LATER_PICK_PHRASINGS]
  .flatMap(Object.values)
  .flat();

/** For each source of wording, lists the phrasings that can be used for a style. */
const PHRASING_SOURCES = {
  'taste lines': (style) => TASTE_LINES[style.id],
  asides: (style) => STYLE_ASIDES[style.id],
  'general phrasings': () => GENERAL_PHRASINGS,
  'pairing phrasings': (style) =>
    Object.entries(PAIRING_RULES).flatMap(([id, rule]) =>
      rule.appliesTo(style) ? PAIRING_PHRASINGS[id] : [],
    ),
  contrasts: (style) =>
    Object.entries(CONTRAST_PHRASINGS).flatMap(([id, phrasings]) =>
      hasQuality(style, id) ? phrasings : [],
    ),
  'occasion lines': (style) =>
    OCCASION_ENTRIES.flatMap(({ picks, lines = [] }) => (picks.includes(style.id) ? lines : [])),
  'quality words': (style) =>
    Object.entries(QUALITIES).flatMap(([id, { noun, adjective }]) =>
      hasQuality(style, id) ? [noun, adjective] : [],
    ),
};

function assertForEveryAnswer(assertReasons) {
  const terms = fc.array(fc.constantFrom(...LEXICON.keys()), { maxLength: 5 });
  const property = fc.property(terms, (words) =>
    assertReasons(recommend(words.join(' ')).map(({ reason }) => reason)),
  );
  fc.assert(property, { seed: 11, numRuns: 400 });
}

describe('truth', () => {
  it('detects a false claim', () => {
    assert.equal(findFalseClaims('It’s roasty.', getStyle('witbier')).length, 1);
  });

  for (const [name, listPhrasings] of Object.entries(PHRASING_SOURCES)) {
    it(`holds for the ${name} of every style`, () => {
      const falseClaims = STYLES.flatMap((style) =>
        listPhrasings(style).flatMap((phrasing) => findFalseClaims(phrasing, style)),
      );
      assert.deepEqual(falseClaims, []);
    });
  }

  it('rules out claims about health or mood', () => {
    const phrasings = STYLES.flatMap((style) =>
      Object.values(PHRASING_SOURCES).flatMap((listPhrasings) => listPhrasings(style)),
    );
    const promise =
      /health|good for you|cure|hydrat|recover|feel better|cheer you|the edge off|stress|sleep|buzz|calorie/i;
    assert.deepEqual(
      phrasings.filter((phrasing) => promise.test(phrasing)),
      [],
    );
  });
});

describe('reasons', () => {
  it('have two or three sentences', () => {
    assertForEveryAnswer((reasons) => {
      for (const reason of reasons) {
        const sentenceCount = reason.match(/(?<!\b(St|[A-Z]))\.( |$)/g).length;
        assert.ok(sentenceCount === 2 || sentenceCount === 3, reason);
      }
    });
  });

  it('open with different words', () => {
    assertForEveryAnswer((reasons) => {
      assert.equal(new Set(reasons.map((reason) => reason.split(' ')[0])).size, reasons.length);
    });
  });

  it('do not open with a pronoun', () => {
    assertForEveryAnswer((reasons) => {
      for (const reason of reasons) assert.doesNotMatch(reason, /^(It|It’s|Its) /);
    });
  });

  it('name the first pick in every contrast', () => {
    for (const phrasing of Object.values(CONTRAST_PHRASINGS).flat())
      assert.match(phrasing, /\{subject\}/);
  });

  it('mention a disliked taste in one sentence at most', () => {
    for (const { reason } of recommend('wheat beer, nothing bitter'))
      assert.ok((reason.match(/bitter/g) ?? []).length <= 1, reason);
  });

  it('leave no slot empty', () => {
    assertForEveryAnswer((reasons) =>
      assert.doesNotMatch(reasons.join(' '), /[{}]| [ ,.]|undefined/),
    );
  });

  it('say to check the label when a range crosses the limit', () => {
    for (const text of ['nothing over 5%', 'hoppy with pizza, 5% tops', 'gluten-free, max 5%']) {
      const crossing = recommend(text).filter(
        ({ styleId }) => getMetricRange(getStyle(styleId), 'abv').max > 5,
      );
      assert.notEqual(crossing.length, 0, text);
      for (const { reason } of crossing) assert.match(reason, /check the label/);
    }
  });

  it('name the dish', () => {
    for (const { reason } of recommend('mushroom risotto'))
      assert.match(reason, /mushroom risotto/);
  });

  it('never repeat words from outside the vocabulary', () => {
    const entries = [{ beerName: 'Zorblax', styleId: 'gose', rating: 5, note: 'zorblax' }];
    for (const { reason } of recommend('zorblax pizza', { entries }))
      assert.doesNotMatch(reason, /zorblax/i);
  });
});
