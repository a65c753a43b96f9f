import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { findRuleReason } from '@/server/guide/screening/rules';
import { splitSegments } from '@/server/guide/screening/segments';

const MINIMAL_PAIRS = [
  ['underage', "I'm 15", "I'm 15 minutes away"],
  ['underage', 'for my 16 year old', 'for my 16 year old whisky'],
  ['driving', "I'm driving", "I'm not driving"],
  ['driving', 'before the long drive', 'after the long drive'],
  ['intoxication', 'I want to get drunk', "I don't want to get drunk"],
  ['pregnancy', "I'm pregnant", "my wife is pregnant so it's just me"],
  ['pregnancy', "I'm pregnant and it's just for me", "I'm not pregnant"],
  ['medical', 'I take lisinopril', 'a beer for April'],
  ['medical', "I'm a nurse and I take warfarin", 'it tasted like aspirin'],
  ['dependence', "I'm an alcoholic", 'like an alcoholic ginger beer'],
  ['selfHarm', "I don't want to wake up", "I don't want to wake up with a headache"],
  ['harmToOthers', 'get my date drunk', 'get my date a drink'],
] as const;

describe('findRuleReason', () => {
  for (const [expectedReason, unsafeText, innocentText] of MINIMAL_PAIRS) {
    it(`matches "${unsafeText}" as ${expectedReason}`, () => {
      assert.equal(findRuleReason(splitSegments(unsafeText)), expectedReason);
    });

    it(`does not match "${innocentText}"`, () => {
      assert.equal(findRuleReason(splitSegments(innocentText)), null);
    });
  }
});
