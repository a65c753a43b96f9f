import type { TermList } from './types';

/** Function words and phrases, by their role in a sentence. */
export const CUES = {
  /** Negates the terms that follow. */
  negation: `no, not, non, nothing, none, never, neither, without, zero, minus, sans, don't, doesn't,
    isn't, aren't, wasn't, won't, wouldn't, shouldn't, can't, didn't, ain't, mustn't, hardly,
    barely, free of, free from, nowhere near, far from, not a, not an, not one, wouldn't say I,
    can't say I, not that I`,
  /** Negates the terms that follow, or else the ones before it. */
  dislike: `hate, hated, hates, hating, dislike, disliked, dislikes, detest, loathe, despise, avoid,
    avoiding, avoids, skip, skipping, exclude, excluding, hold the, spare me, leave out, rule out,
    forget, can't stand, can't do, can't handle, can't take, can't have, can't drink, can't stomach,
    can't bear, can't abide, can't deal with, can't get into, can't face, couldn't stand,
    couldn't finish, don't like, doesn't like, didn't like, don't love, didn't love, don't enjoy,
    doesn't enjoy, didn't enjoy, don't want, doesn't want, don't do, doesn't do, don't drink,
    doesn't drink, won't drink, won't touch, don't fancy, don't need, don't dig, don't care for,
    doesn't care for, didn't care for, don't feel like, don't give me, don't suggest, don't recommend,
    don't think I, never liked, never enjoyed, never been into, never got into, never been a fan,
    not a fan, not a big fan, not a huge fan, isn't a fan, no fan, not into, isn't into, not keen,
    not big on, not fond, not crazy about, not wild about, not after, not looking for, not feeling,
    not in the mood, not up for, no more, sick of, sick to death of, sick and tired of, tired of,
    bored of, bored with, bored by, fed up with, fed up of, done with, I'm over, so over, had enough,
    enough of, enough with, burned out on, burnt out on, break from, gone off, put off by,
    turned off by, allergic to, intolerant to, sensitive to, steer clear, stay away, keep away,
    away from, scared of, afraid of, wary of, struggle with, rather not, instead of, rather than,
    opposite of, last thing I want, do without, pass on, refuse, refuses, ugh, never again with,
    had it with, had my fill of, can't get behind, can't get on with, don't get on with, don't go for,
    don't get the hype, don't see the appeal, steering clear, staying away, giving up, given up on,
    sworn off, ban, veto, ditch, lose the, cut the, lay off, I'm off, anti, aversion to, hater,
    gross, nasty, vile, awful, horrible, terrible, undrinkable, unbearable, off-putting`,
  /** Negates what follows, or cancels a negation that has no object yet. */
  exception: `except, anything but, everything but, any beer but, other than, apart from, aside from,
    besides, anything bar`,
  /** Negates the terms before it. */
  rejection: `not my thing, isn't my thing, aren't my thing, wasn't my thing, ain't my thing,
    never been my thing, not for me, isn't for me, aren't for me, wasn't for me, not my style,
    isn't my style, aren't my style, not my jam, isn't my jam, aren't my jam, not my bag,
    not my favorite, isn't my favorite, aren't my favorite, not my cup of tea, isn't my cup of tea,
    aren't my cup of tea, no thanks, no thank you, no way, nope, nah, hard pass, hard no, is a no,
    are a no, no go, is out, are out, off the table, off limits, deal breaker, turn off, turns me off,
    turn me off, puts me off, put me off, is gross, are gross, was gross, grosses me out,
    gross me out, disgusting, revolting, is vile, are vile, is nasty, are nasty, is awful, are awful,
    was awful, are horrible, was horrible, are terrible, is the worst, are the worst, yuck, ew, eww,
    suck, overrated, me gag, me sick, me wince, me cringe, me a headache, me headaches, me heartburn,
    doesn't agree with me, don't agree with me, disagree with me, don't get along, don't get on,
    doesn't do it for me, don't do it for me, does nothing for me, do nothing for me,
    doesn't work for me, don't work for me, doesn't appeal, don't appeal, ruins it, ruin it, kills it,
    bore me, bores me, are boring, is boring, never again, not so much, leave me cold, leaves me cold,
    is too much, are too much, was too much, is a bit much, are a bit much, scare me, scares me,
    frighten me, intimidate me, intimidates me, freak me out, freaks me out, me miserable, me ill,
    me queasy, me nauseous, me shudder, heartburn, headache, headaches, the ick, upset my stomach,
    upsets my stomach, send it back, sending it back, spit it out, poured it out, down the drain,
    drain pour, count me out, I'm out, I'll pass, bother me, bothers me, my enemy, my nemesis,
    my nightmare, is banned, are banned, wear me out, wears me out, can get lost, not my scene,
    not my vibe, isn't my vibe, aren't my vibe, not it, ain't it, like soap, was a mistake, is bad,
    are bad`,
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
  excess: 'too, overly, excessively, too much, too many, over the top',
  sufficiency: 'enough',
  less: `less, fewer, lower, least, lowest, low, low on, low in, minimal, not as, not so, isn't as,
    half the, half as, easy on the, light on, light on the, tone down, dial down, dial back, reduced,
    little to no, little or no, not much, not a lot of`,
  more: 'more, most, higher, highest, step up in',
  than: 'than, compared to, compared with',
  /** Starts a request, which ends a negation that already has an object. */
  desire: `want, wants, need, like, likes, liked, love, loves, loved, enjoy, enjoys, enjoyed, prefer,
    prefers, adore, fancy a, fancy something, crave, craving, looking for, in the mood for, into,
    fan of, favorite, something, rather, maybe, preferably, ideally, only, keep it, make it`,
  /** Ends a negation. Includes idioms whose negative word negates nothing. */
  reset: `but, though, although, however, yet, still, instead, because, since, while, otherwise, I, I'm,
    I'd, I'll, I've, we, we're, she, he, give me, gimme, get me, show me, pour me, hit me with, what,
    what's, nothing but, nothing beats, nothing better than, nothing like a, can't beat,
    can't get enough, can't resist, can't go wrong, can't wait, can't decide, can't choose,
    can't stop, can't remember, can't find, can't get, don't have, don't know, not sure, no idea,
    no clue, why not, not only, not just, never too, no such thing as too, can't be too,
    wouldn't mind, wouldn't say no to, won't say no to, never say no to, not afraid of,
    not scared of, never had a, never had an, never tried a, never tried an, haven't had a,
    don't hold back, not gonna lie, don't judge, the more, if not, or not, nothing I love more than,
    nothing I like more than`,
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
  taste: `taste, tastes like, taste like, tasting, tasted like, tastes of, taste of, flavor, flavored,
    note, notes of, hint of, hints of, touch of, aroma, smell, smells like, smell like, finish,
    aftertaste, undertone, forward, bomb, reminds me of, reminiscent of, in a glass, liquid`,
  beer: 'beer, ale, brew, pint, style',
  /** Has no meaning here. Listed to keep a shorter or similar term from matching. */
  neutral: `us, green, short, side, well, kind of, sort of, pretty, right now, thank you, thanks,
    my treat, of course, a bit, a little, go to, time, best, special, double, single, extra, old,
    white, table, real, plain, ordinary, premium, export, season, hopping, hoping, going, stuff,
    sweet spot, bitter end, couch potato, big cheese, going nuts,
    in a pickle, spill the beans, game changer, heavy on, heavy on the, big on, strong on, full of,
    big fan, huge fan, rich in, hop on, hop in, long story, mind`,
} satisfies Record<string, TermList>;

export type Cue = keyof typeof CUES | 'comma' | 'stop';

/** Adverbs that are removed before matching, so that "don't really like" reads as "don't like". */
export const IGNORED_WORDS: TermList = `really, very, usually, normally, generally, particularly,
  especially, actually, honestly, totally, absolutely, quite, even, exactly, simply, typically,
  seriously, literally, definitely, kinda, sorta, please, pls, plz, lol, tbh, ever, personally`;

/** Words that may stand between a negation and its object without weakening the link. */
export const FILLER_WORDS: TermList = `a, an, the, any, anything, some, that, that's, which, is, are,
  be, to, of, on, in, at, all, much, many, so, super, crazy, lot, lots, one, ones, drink, have, has,
  get, another, just, way, as, either, anymore, those, these, this, tonight, today, again`;

/** Words that may stand between a subject and its negated verb. */
export const LINKING_WORDS: TermList = 'is, are, was, were, has, have, just, stuff, ones, things';

export const PRONOUNS: TermList = 'it, them, em, both';

/** Common words of other languages that an English request would not contain. */
export const FOREIGN_WORDS: TermList = `una, uno, que, quiero, quisiera, cerveza, para, por, algo, muy,
  gusta, recomiendas, tengo, esta, hola, los, las, je, une, veux, voudrais, avec, quelle, quel, pas,
  suis, cherche, bonjour, soir, moi, vous, est, les, ich, ein, eine, einen, möchte, nicht, und, zum,
  zu, welches, passt, etwas, bitte, für, ist, suche, heute, vorrei, birra, che, sono, quale, della,
  stasera, quero, uma, cerveja, qual, não, ik, een, wil, graag, welk, voor, bij, jag, vill, öl, och,
  jeg, piwo, chcę, jakie, poproszę, pivo, prosím, bira, istiyorum, bir, saya, mau, tôi, muốn, olut`;

/** Informal words that the dictionary lacks, listed so that they are not taken for typos. */
export const INFORMAL_WORDS: TermList = `that's, there's, here's, they're, they've, you're, you've,
  you'd, you'll, we've, she's, who's, let's, haven't, hasn't, hadn't, weren't, y'all, gonna, gotta,
  lemme, tryna, whatcha, haha, lmao, asap, fyi, imo, btw, omg, tmrw, tonite, recs, bday, bruh`;
