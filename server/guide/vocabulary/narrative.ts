import type { TermList } from './types';

/** Nouns that take a taste word figuratively, as in "a heavy day" and "a sour mood". */
export const NON_BEER_NOUNS: TermList = `day, days, week, month, year, morning, times, hours,
  mood, moods, past, history, humor, humour, sense, wit, joke, jokes, comedy, preference, opinion,
  opinions, feeling, feelings, heart, mind, memories, dreams, thoughts, secret, story, ending,
  news, truth, argument, divorce, rival, rivals, loss, defeat, relief, deal, kid, wife, husband,
  girlfriend, boyfriend, mom, mum, dad, grandma, ex, dog, cat, puppy, retriever, hair, skin, eyes,
  legs, teeth, traffic, workload, schedule, load, lifting, work, room, house, kitchen, corner,
  alley, street, sky, skies, clouds, breeze, air, weather, climate, music, guitar, voice, jacket,
  coat, shirt, dress, suit, shoes, boots, sheets, chair, door, floor, ceiling, ceilings, walls,
  lights, lighting, car, truck, money, budget, spell, county, goods, cleaning, bulb, dance, feet,
  knees, job, boss, meeting, exam, interview, journey, trip, phone, neighbor`;

/** Flavor words that are meant literally unless the words around them are about taste. */
export const LITERAL_TERMS: TermList = `horse, barn, farmyard, leather, forest, cloud, pillow,
  wood, grass, hay, meadow, tar, sap, silk, velvet, straw, gold, yellow, red, pink, chimney,
  charcoal, bakery, barrel, cellar, vintage, perfume, water, flat, clear, bright, deep, massive,
  loud, odd, stiff, slim, chew, snap, body, challenging, galaxy, mosaic, flower, burnt, warm,
  out there, filling, powerful, biggest, sturdy, dense, opaque, sugar, imperial`;

/** Words that follow a taste word without changing its subject, as in "hoppy goodness". */
export const TASTE_COMPANIONS: TermList = `goodness, vibe, vibes, profile, quality, edge, streak,
  kick, hit, feel, texture, head, foam, nose, color, option, options, choice, choices, pick,
  picks, idea, ideas, version, variety, varieties, kinds, types, sort, number, treat, fix, pour,
  glass, bottle, bottles, cans, drinks, drop, beverage, lover, lovers, fans, fiend, freak, addict,
  junkie, person, people, girl, guys, lady, woman, drinker, drinkers, phase, would, could, should,
  will, might, must, works, sounds, suits, seems, goes, wins, helps, welcome, good, great, fine,
  nice, best, better, essential, ideal, okay, over, under, around, below, above, between, perhaps,
  then, first, always, through, cheers, mate, dude, outside, inside, here, thanks, usually,
  mostly, often, sometimes, lately, every, until, into, onto, than, also, almost, already, anyway,
  alone, aside, somehow, somewhere, whatever, whenever`;

/** Marks a clause as history or hearsay. */
export const BACKGROUND_PHRASES: TermList = `yesterday, last night, last week, last weekend,
  last time, earlier, ago, the day before, already had, already ate, used to, was going to,
  were going to, was planning, were planning, was supposed to, were supposed to, originally,
  the bar has, the pub has, they have, they only have, is full of, everyone says, everybody says,
  people say, everyone else, keep telling me, keeps telling me, says I should, say I should`;

/** Marks a clause as replacing what came before it. */
export const PIVOT_PHRASES: TermList = `but tonight, but today, but now, but right now, but lately,
  but these days, so now, this time, instead, for a change, for once, opposite, changed my mind,
  scratch that, on second thought, on second thoughts, change of plan, change of plans`;

/** Marks a clause as another person's taste. */
export const THIRD_PERSON_VERBS: TermList =
  'drinks, loves, likes, prefers, orders, swears by, is into';

/** Sets the speaker's taste against another person's. */
export const OWN_TASTE_PHRASES: TermList = `I prefer, I'd prefer, I'd rather, I'm more, I am more,
  but I like, but I want, but I love, I lean, myself`;
