import type { TermList } from './types';

/** Dislike, discomfort and withdrawal. Matched by stem, in the clause of a polarizing term only. */
export const NEGATIVE_WORDS: TermList = `abandon, abstain, ache, afraid, aggravate, agony, ail,
  allergic, anxious, appall, assault, avoid, awful, backfire, ban, banish, battle, beware, blame,
  bloat, bore, bother, brick, burp, chore, choke, clash, clobber, complain, cough, cramp, cringe,
  cry, curdle, defeat, depress, despair, destroy, deter, difficult, disagree, disappoint,
  discomfort, disgust, distress, ditch, dizzy, dodge, doze, drain, dread, drowsy, dull, dump,
  endure, escape, evil, excruciating, exhaust, fail, fatigue, fear, flare, flatten, flee, flinch,
  floored, flush, forbid, frighten, frown, gag, gastritis, GERD, grate, grief, groan, groggy,
  gross, hangover, havoc, heave, hiccup, hives, horrible, horror, hurt, ill, inflame, insomnia,
  intimidate, irk, irritate, itch, itchy, jaded, loathe, meh, miserable, mess, moan, nausea,
  nauseous, nervous, numb, offend, outgrow, overpower, overwhelm, pain, panic, problem, protest,
  puke, punish, queasy, rash, react, reaction, rebel, recover, refuse, regret, reject,
  reluctant, resent, retire, revolt, rid, ruin, sandpaper, scare, scary, scarred, scowl,
  sensitive, sick, sicken, sleepy, sluggish, sneeze, sore, spat, spew, spit, spoil, squirm, sting,
  stop, struggle, suffer, supertaster, swollen, terrify, tire, torment, traumatic, trigger,
  trouble, ulcer, uncomfortable, uneasy, unfinished, unhappy, unimpressed, uninterested,
  unsettle, untouched, unwell, upset, veto, wary, waste, weary, wheeze, wince, woozy, worry,
  wreak, wreck, asleep, brave, braver, opposite, aside, baby, wimp, wuss, coward, bounce, leave, samey, scrunch`;

/** Liking and seeking. Matched by stem. */
export const POSITIVE_WORDS: TermList = `addict, addicted, adore, amaze, appeal, awesome, beautiful,
  best, better, bliss, brilliant, calling, charm, cheer, click, comfort, convert, cool, cosy, cozy,
  crave, curious, delicious, delight, dig, discover, divine, dream, enjoy, essential, excellent,
  excite, explore, fabulous, fan, fantastic, fascinate, fav, fave, favorite, fine, friend, fun,
  glorious, goal, good, gorgeous, great, grin, growing, happy, heart, heaven, home, hooked, ideal,
  incredible, interest, intrigue, jam, joy, keen, key, king, life, live, love, lovely, lush, magic,
  mandatory, must, nice, obsess, obsession, ok, okay, passion, perfect, plan, please, pleasure,
  prefer, priority, recommend, relax, require, rock, satisfy, sing, slap, smile, soothe, soul,
  speak, splendid, spot, suggest, suit, superb, tasty, tempt, thing, thrill, treat, underrated,
  usual, vibe, revelation, default, staple, needed, wanted, deserve, celebrate, right, appropriate, fitting, apt, unbeatable, elite, supreme, superior, peak,
  necessary, encourage, high, higher, new, every, lots, loads, plenty, maximum, max, extra,
  decent, classic, swoon, drool, giddy, purr, melt, warm, welcome, win, wonderful, worth, wow, yummy`;

/** Verbs that start a statement about the term before them, as in "stouts sit like a brick". */
export const PREDICATE_VERBS: TermList = `is, are, was, were, has, have, had, does, do, did, will,
  always, tend, tends, make, makes, made, give, gives, gave, leave, leaves, left, put, puts, send,
  sends, sent, get, gets, got, turn, turns, turned, feel, feels, felt, sit, sits, sat, seem, seems,
  taste, tastes, tasted, smell, smells, smelled, end, ends, set, sets,
  look, looks, can, belong, belongs, equal, equals, mean, means`;

/** Words that make a statement one about its effect on a person. */
export const PERSONAL_OBJECTS: TermList = 'me, my, him, her, his';

/** Words that make the term after them an order, and not the subject of a general statement. */
export const ORDER_WORDS: TermList = 'a, an, some, any, which, what, whats, one, how';

/** Statements that claim a term as the person's own, or that praise it in an idiom. */
export const ENDORSING_PHRASES: TermList = `is my, are my, was my, been my, is his, is her, is our,
  are his, are her, are our, is what, are what, is all, are all, is the, are the, was the, is more,
  are more, is here, is back, has arrived, is on, are on, is it, is a must, is next, my day, my night,
  my week, my year, keep me going, keeps me going, me into, me through, me alive, feel alive, sold out,
  is basically, is mostly, is needed, is wanted, can do, will do, is allowed, are allowed, is calling, takes me back`;

/** Wording anywhere in a request that asks for more of whatever it has described. */
export const FOLLOW_UP_PHRASES: TermList = `more like, more of, like that, like it, like them, like this,
  similar, love it, love them, love that, loved it, need it, want it, want that, need that, want one,
  need one, in a good way, best way, where next, what next, here for it, same vein, along those lines,
  want more, need more, where do I start, where to start, where should I start`;

/** Wording that makes the flavor after it a complaint: "why is all beer so bitter". */
export const COMPLAINT_OPENINGS: TermList = `why is, why are, why does, why do, why must, I find,
  finds, thinks beer is, think beer is, thinks all, says beer is, says it's, always so, always tastes,
  all taste, all tastes, face at, up at, complains, complain`;

/** Wording that sets a taste above whatever the clause before it named. */
export const PREFERENCE_PHRASES: TermList = `more my, more me, more like it, more of a, more into,
  much prefer, much rather, suits me better, suit me better, on the other hand`;
