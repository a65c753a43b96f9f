import { OPINION_CUES } from './opinions';
import type { TermList } from './types';

/** Function words and phrases, by their role in a sentence. */
export const CUES = {
  ...OPINION_CUES,
  /** Negates the terms that follow. */
  negation: `no, not, non, nothing, none, never, neither, without, zero, minus, sans, don't,
    doesn't, isn't, aren't, wasn't, won't, wouldn't, shouldn't, can't, didn't, ain't, mustn't,
    hardly, barely, free of, free from, nowhere near, far from, not a, not an, not one,
    wouldn't say I, can't say I, not that I, couldn't, weren't, haven't, hasn't, devoid of,
    lacking, lacks, w out, not anything, none of, not any, no trace of, no hint of, not a hint of,
    nothing resembling, nowt, no interest in, zero interest in, no desire for, no need for,
    nothing to do with`,
  /** Negates what follows, or cancels a negation that has no object yet. */
  exception: `except, anything but, everything but, any beer but, other than, apart from,
    aside from, besides, anything bar, all but, save for, barring, short of,
    with the exception of, anywhere but, whatever but, unless it's`,
  /** Accepts the terms that follow without asking for them. */
  tolerance: `don't mind, doesn't mind, don't hate, don't dislike, don't care, doesn't matter,
    no matter, fine with, okay with, ok with, no problem with, nothing against, not opposed to,
    not against, not fussed, not bothered, can handle, can be, doesn't have to be, doesn't need to be,
    not necessarily`,
  /** Accepts the terms before it without asking for them. */
  acceptance: `is fine, are fine, is okay, are okay, is ok, are ok, is alright, doesn't bother me,
    don't bother me, is no problem, isn't a problem, not a problem, not an issue, isn't an issue, not bad, isn't bad,
    aren't bad`,
  /** Takes back a dislike that was stated earlier. */
  retraction: `another chance, second chance, another go, another try, another shot, want to try one,
    like to try one, change my mind, convert me, win me over, prove me wrong`,
  /** Extends the last dislike to the terms that follow. */
  repetition: `so does, so do, so is, so are, as does, as do, as are, same goes for, same for,
    same with, that goes for, goes double for, ditto, likewise, that includes, including, let alone,
    never mind, not to mention`,
  excess: 'too, overly, excessively, too much, too many, over the top',
  sufficiency: 'enough',
  less: `less, fewer, lower, low, low on, low in, minimal, not as, not so, isn't as, half the,
    half as, easy on the, light on, light on the, tone down, dial down, dial back, reduced,
    little to no, little or no, not much, not a lot of, go easy on, go light on, ease up on,
    ease off, cut back on, hold back on, back off, turn down the, barely any, hardly any,
    next to no, almost no, gentle with, gentle on, easy with, careful with, sparing with`,
  least: `least, lowest, the least amount of, as little, absolute minimum, lowest possible`,
  /** Asks for less of the terms before it. */
  reduction: `to a minimum, at a minimum, in check, under control, at bay, out of it, out of this, back seat, sensible, reasonable, modest, manageable, out of my beer,
    out of my glass, dialed down, dialed back, dialled down, dialled back, turned down, toned down,
    in the background, in moderation, on the low side, on the low end, as low as possible`,
  more: 'more, most, higher, highest, step up in',
  than: 'than, compared to, compared with',
  /** Starts a request, which ends a negation that already has an object. */
  desire: `want, wants, need, like, likes, liked, love, loves, loved, enjoy, enjoys, enjoyed,
    prefer, prefers, adore, fancy a, fancy something, crave, craving, looking for,
    in the mood for, into, fan of, favorite, something, rather, maybe, preferably, ideally, only,
    keep it, make it, would like, keen on, partial to, obsessed with, hankering for,
    in the market for, up for, down for, feel like, how about, what about, sucker for,
    fancy trying, fancy an, fancy some, fancy one, I fancy, we fancy`,
  /** Ends a negation. Includes idioms whose negative word negates nothing. */
  reset: `but, though, although, however, yet, still, instead, because, since, while, otherwise,
    I, I'm, I'd, I'll, I've, we, we're, she, he, give me, gimme, get me, show me, pour me,
    hit me with, what, what's, nothing but, nothing beats, nothing better than, nothing like a,
    can't beat, can't get enough, can't resist, can't go wrong, can't wait, can't decide,
    can't choose, can't stop, can't remember, can't find, can't get, don't have, don't know,
    not sure, no idea, no clue, why not, not only, not just, never too, no such thing as too,
    can't be too, wouldn't mind, wouldn't say no to, won't say no to, never say no to,
    not afraid of, not scared of, never had a, never had an, never tried a, never tried an,
    haven't had a, don't hold back, not gonna lie, don't judge, if not, or not,
    nothing I love more than, nothing I like more than, pass me, pass the, hand me, bring me,
    find me, haven't had an, haven't tried a, haven't tried an, can't say no to,
    can't live without, can't do without, can't go without, can't get over how,
    never get tired of, never get sick of, never get bored of, never tire of, never enough,
    nothing wrong with, nothing hits like, nothing compares to, no stranger to, no doubt,
    no question, no joke, no kidding, no cap, no lie, no rush, no hurry, not in a hurry,
    not in a rush, no worries, no pressure, no judgment, no limit, no limits, no budget,
    no object, no expense spared, not driving, not hungry, don't laugh, don't ask, don't worry,
    don't get me wrong, don't be shy, don't skimp on, don't remember, don't recall, can't recall,
    can't think, can't believe, can't help, can't afford, can't lie, won't lie, so bad, real bad,
    bad boy, kill for, die for, dying for, could murder, wouldn't turn down, won't turn down,
    bar doesn't do, pub doesn't do, place doesn't do, they don't do, doesn't serve, don't serve,
    doesn't sell, don't sell, doesn't stock, don't stock, doesn't carry, don't carry,
    bar doesn't have, pub doesn't have, place doesn't have, bar has no, pub has no, they have no,
    they've got no, can't buy, can't order, isn't available, not available, isn't sold, isn't on,
    no longer made, nothing biting, so something, so maybe, so just, so a, so give me, it hurts,
    hurts so good, ruined me, ruined me for, has ruined me, spoiled me, spoilt me, has spoiled me,
    blew me away, changed my life`,
  and: 'and, plus, also',
  or: 'or, nor',
  with: 'with',
  /** Says that food follows. */
  pairing: `for, go with, goes with, going with, go well with, goes well with, good with, best with,
    great with, nice with, work with, works with, drink with, have with, serve with, pour with,
    order with, open with, pair, pairs, pairing, pair with, pairs with, paired with, match, matches,
    alongside, next to, accompany, complement, suits, wash down, stand up to, stands up to,
    cut through, cuts through, what beer with, which beer with, best beer with, good beer with, eat,
    eating, ate, having, making, made, cooking, cooked, baking, serving, ordered, ordering,
    snacking on, munching, plate of, bowl of, slice of, piece of, bar of, box of, bag of,
    eating something, having something, cooking something, making something, with something, trimmings`,
  /** Says that the word before it describes food. */
  meal: `food, dish, meal, cuisine, restaurant, place, takeout, takeaway, sauce, glaze, dressing,
    marinade, rub, crust, crusted, frosting, topping, platter, feast, buffet, leftovers`,
  /** Says that the words around it describe the beer. */
  taste: `taste, tastes like, taste like, tasting, tasted like, tastes of, taste of, flavor,
    flavored, note, notes of, hint of, hints of, touch of, aroma, smell, smells like, smell like,
    finish, aftertaste, undertone, forward, bomb, reminds me of, reminiscent of, in a glass,
    liquid, tastes like I'm, taste like I'm, like I'm, like I just, feel like I'm, feels like I'm,
    like licking, like chewing, like drinking, like sucking on, like eating, in beer form,
    in liquid form, as a beer, but a beer, beer version of, beer equivalent of`,
  beer: 'beer, ale, brew, pint, style',
  /** Has no meaning here. Listed to keep a shorter or similar term from matching. */
  neutral: `us, green, short, side, well, kind of, sort of, pretty, right now, thank you, thanks,
    my treat, of course, a bit, a little, go to, time, best, special, double, single, extra, old,
    white, table, real, plain, ordinary, premium, export, season, hopping, hoping, going, stuff,
    sweet spot, bitter end, couch potato, big cheese, going nuts, in a pickle, spill the beans,
    game changer, heavy on, heavy on the, big on, strong on, full of, big fan, huge fan, rich in,
    hop on, hop in, long story, mind, weakness, weaknesses, strengths, moved, moving, cough syrup,
    real ones, for me, to me, dark out, light out, too good, too right, me too, crickets,
    it's dark already, getting dark, gets dark, after dark, in the dark, sweet old, sweet little,
    home sweet home, short and sweet, so sweet of, going strong, still going strong, I guess,
    guess, light of, dry run, hop over, cabin fever, parked, parking, booked, booking, carded,
    presentation, showered, living, lived, falling, marked, stocking, next week, next month,
    next weekend, next door, next day, next morning, too pricey, too expensive, too dear,
    too hard to find, too hard to get, too rare, too far away, boxed, as hell, the hell, hell of,
    hell yes, hell yeah, like hell, from hell, soaked in, drenched in,
    when it comes to, desert island, desert island beer`,
} satisfies Record<string, TermList>;

export type Cue = keyof typeof CUES | 'comma' | 'stop';

/** Adverbs that are removed before matching, so that "don't really like" reads as "don't like". */
export const IGNORED_WORDS: TermList = `really, very, usually, normally, generally, particularly,
  especially, actually, honestly, totally, absolutely, quite, even, exactly, simply, typically,
  seriously, literally, definitely, kinda, sorta, lol, tbh, ever, personally, truly, genuinely,
  frankly, sadly, unfortunately, obviously, utterly, completely, entirely, remotely, terribly,
  ngl, imo, fucking, freaking, frickin, damn`;

/** Words that may stand between a negation and its object without weakening the link. */
export const FILLER_WORDS: TermList = `a, an, the, any, anything, some, that, that's, which, is,
  are, be, to, of, on, in, at, all, much, many, so, super, crazy, lot, lots, one, ones, drink,
  have, has, get, another, just, way, as, either, anymore, those, these, this, tonight, today,
  again, me, my, things, thing, kind, type, whole, about, from, now, there, whatsoever, three,
  etc, sorry, big`;

/** Words that may stand between a subject and its negated verb. */
export const LINKING_WORDS: TermList = `is, are, was, were, has, have, just, stuff, ones, things,
  am, a, an, all, both, do, does, been, they're, it's, that's`;

export const COPULAS: TermList = 'is, are, was, were, be, been, gets, get, got, seem, seems, just';

export const PRONOUNS: TermList = `it, them, em, both, they, they're, it's, those, these`;

/** Words that negate a term only from the start of its clause: "over IPAs". */
export const OPENING_NEGATIONS: TermList = 'over, enough, off';

/** Words that negate a term only from the end of its clause: "keep the bitterness down". */
export const CLOSING_NEGATIONS: TermList = 'down, low, lower, minimal, out, off, away, less';

/** Words that extend a verdict to every item of a list. */
export const COLLECTIVE_WORDS: TermList =
  'all, both, none, neither, either, any, those, these, three';

/** Conjunctions that end a clause. */
export const CONTRAST_WORDS: TermList =
  'but, though, although, however, whereas, because, since, while';

/** Words that separate a term from a negative remark about something else. */
export const BARRIER_WORDS: TermList = `that, that's, which, who, after, before, during, until,
  unless, when, where, despite, enough`;

/** Common words of other languages that an English request would not contain. */
export const FOREIGN_WORDS: TermList = `una, uno, que, quiero, quisiera, cerveza, para, por, algo,
  muy, gusta, recomiendas, tengo, esta, hola, los, las, je, une, veux, voudrais, avec, quelle,
  quel, pas, suis, cherche, bonjour, soir, moi, vous, est, les, ich, ein, eine, einen, möchte,
  nicht, und, zum, zu, welches, passt, etwas, bitte, für, ist, suche, heute, vorrei, birra, che,
  sono, quale, della, stasera, quero, uma, cerveja, qual, não, ik, een, wil, graag, welk, voor,
  bij, jag, vill, öl, och, jeg, piwo, chcę, jakie, poproszę, pivo, prosím, bira, istiyorum, bir,
  saya, mau, tôi, muốn, olut, cuál, bebida, beber, tomar, amarga, dulce, fuerte, ligera, oscura,
  cena, noche, hoy, dame, busco, puedo, recomienda, recomiéndame, gracias, boire, quelque,
  conseillez, légère, amère, aime, j'aime, merci, ce, très, trinken, empfehlen, empfiehlst,
  kannst, mir, gerne, abend, danke, kein, nichts, consigli, bere, grazie, qualcosa, leggera, você,
  obrigado, gostaria, hoje, niet, iets, vanavond, lekker, vad, ska, dricka, ikväll, hvad, hvilken,
  jestem, nie, jaké, mitä, haluan, hangi, apa, yang, untuk, ano, ang, ko`;

/** Informal words that the dictionary lacks, listed so that they are not taken for typos. */
export const INFORMAL_WORDS: TermList = `that's, there's, here's, they're, they've, you're, you've,
  you'd, you'll, we've, she's, who's, let's, haven't, hasn't, hadn't, weren't, y'all, gonna, gotta,
  lemme, tryna, whatcha, haha, lmao, asap, fyi, imo, btw, omg, tmrw, tonite, recs, bday, bruh`;

/** Words that ask for the low end of a scale named in their clause: "the gentlest, alcohol wise". */
export const LOW_DEGREE_WORDS: TermList = `gentle, gentler, gentlest, mild, milder, mildest, light,
  lighter, lightest, low, lower, lowest, small, smaller, smallest, weak, weaker, weakest, easy,
  easier, easiest, kindest, softest, tame, tamest, tiny, tiniest, bottom, minimum, forgiving,
  watching, limiting, careful, mindful, safest, down, barely, faint`;
