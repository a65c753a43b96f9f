import type { RequestTopic } from '../scoring/types';

type Phrasings = Record<RequestTopic, readonly string[]>;

/** Usable for any pick. Each topic needs three different opening words, one for each pick. */
export const REQUEST_PHRASINGS: Phrasings = {
  dish: [
    'Pour it with the {subject} and see how little is left of either.',
    'A bite of the {subject}, a sip of this, and you’ll see why it made the list.',
    'There’s a place for it beside the {subject} any night of the week.',
    'It’s a tried and trusted partner for the {subject}.',
    'I’m always happy to see {aStyle} next to the {subject}.',
    'You won’t go wrong pouring it with the {subject}.',
  ],
  dishWeight: [
    'It’s about the same weight as the {subject}, so neither shouts the other down.',
    'In intensity it’s a fair match for the {subject}.',
    'This can sit beside the {subject} without either getting lost.',
  ],
  flavor: [
    'You asked for {subject}, and that’s this style all over.',
    'Anyone hunting for {subject} gets here sooner or later.',
    'No need to look further for {subject}.',
    'You wanted {subject}, and {aStyle} comes straight to mind.',
    'For {subject}, you can count on this one.',
    'If it’s {subject} you’re after, you’ll find it here.',
  ],
  flavorNearby: [
    'It’s a looser match for {subject}, but I think it scratches the same itch.',
    'This is a step to the side of {subject}, in case you’re flexible.',
    'People who ask me for {subject} often end up happy with this.',
  ],
  flavorTolerated: [
    'Since you’re open to {subject}, have a taste of this.',
    'You don’t mind {subject}, which puts {aStyle} in play.',
    'Anyone happy with {subject} should try {aStyle}.',
  ],
  flavorAbsent: [
    'There’s no {subject} in it to worry about.',
    'You won’t run into any {subject} here.',
    'No {subject}, I promise.',
  ],
  flavorRestrained: [
    'It goes easy on the {subject}, as you asked.',
    'You won’t get much {subject} from it.',
    'The {subject} you wanted to dodge stays well in the background.',
    'There’s little {subject} to get in your way.',
  ],
  occasion: [
    '{subject}, I like something {detail}.',
    'Something {detail} feels right {subject}.',
    'It’s {detail}, which is what you want {subject}.',
    '{aStyle} comes into its own {subject}.',
  ],
  occasionPick: [
    '{subject}, I’d happily pour {aStyle}.',
    'I often suggest this one {subject}.',
    'It earns its place {subject}.',
  ],
  drink: [
    'What carries over from your {subject} is the {detail}.',
    'Coming from your {subject}, look out for the {detail}.',
    '{subject} drinkers tend to feel at home with its {detail}.',
    'The bridge from your {subject} is the {detail}.',
    'You’ll recognize the {detail} from your {subject}.',
    'It has some of the {detail} that {subject} fans go for.',
  ],
  drinkPick: [
    '{subject} drinkers often take to this one.',
    'It’s no copy of your {subject}, but it appeals to the same palate.',
    'I’d try this on any {subject} fan.',
  ],
  orderedStyle: [
    'No tour of {subject} is complete without {aStyle}.',
    'When it comes to {subject}, this is one I’d order myself.',
    'You mentioned {subject}, so here’s {aStyle}.',
    'For a fan of {subject}, this is well worth a glass.',
    'If it’s {subject} you want, this is a good place to look.',
  ],
  excludedStyle: [
    'You ruled out {subject}, so I’ve looked on another shelf.',
    'With {subject} off the table, I’d go this way.',
    'For a change from {subject}, try {aStyle}.',
    'Leaving {subject} aside, this is a good way to go.',
  ],
  nearestStyle: [
    'I don’t list {subject} on its own, and this is its nearest relative.',
    'The closest I have to {subject} is {aStyle}.',
    'For {subject}, this is the shelf I’d point you to.',
  ],
  beerStyle: [
    'If you like {subject}, {style} is the name to look for on a menu.',
    'On my list, this is home ground for {subject} drinkers.',
    '{subject} points straight to this style.',
    'Going by {subject}, you’ll feel at home with {aStyle}.',
  ],
  neighbor: [
    'Fans of {subject} rarely need persuading.',
    'Start from {subject}, wander a little, and you end up here.',
    'There’s a family resemblance to {subject}.',
    'It’s a short step from {subject}, with an accent of its own.',
    'If you know {subject}, you’ll find plenty that’s familiar.',
    'This lives a door or two down from {subject}.',
    'Think of it as a cousin of {subject}.',
  ],
  comparison: [
    'You wanted something {detail} than {subject}, and here it is.',
    'Coming from {subject}, you’ll notice right away that it’s {detail}.',
    'It’s {detail} than {subject}, just as you wanted.',
    'Next to {subject}, you’ll find this {detail}.',
    '{aStyle} comes out {detail} than {subject}.',
    'Set it beside {subject} and it’s {detail}.',
  ],
  origin: [
    'It comes from {subject}, as requested.',
    'This one’s roots are in {subject}.',
    'For a taste of {subject}, it’s a fine place to start.',
  ],
  limit: [
    'Reckon on {detail} or so.',
    'The usual one runs about {detail}, so you’re within bounds.',
    'On paper it’s around {detail}, though each brewery differs.',
    'Count on about {detail}, and glance at the can in case.',
    'A typical one is about {detail}, which fits, though labels vary.',
    'Expect around {detail}, in line with what you asked.',
    'Most sit near {detail}, but check the label to be sure.',
    'At roughly {detail}, it meets your number.',
  ],
  limitWarning: [
    'A typical {style} is about {detail}, but some run {subject}, so check the label.',
    'Most sit near {detail}; check the label, since they can run {subject}.',
    'Expect around {detail}, and check the label in case yours is {subject}.',
    'Reckon on {detail} or so, but check the label, because some breweries go {subject}.',
  ],
  strength: [
    'It usually lands around {detail}.',
    'The label will say {detail} or thereabouts.',
    'A typical one is about {detail}.',
    'Expect around {detail} alcohol.',
    'Most come in near {detail}.',
  ],
  house: [
    'Left to choose, I often pour {aStyle}.',
    'This is a house favorite that rarely comes back unfinished.',
    'When the choice is mine, this is one I trust.',
    'Here’s one I’d pour for almost anybody.',
  ],
  journalFavorite: [
    'You’ve given this style {detail} before, so I know I’m on safe ground.',
    'Your journal already has one at {detail}.',
    'One of these earned {detail} from you, and another brewery’s take is worth a look.',
  ],
  journalNeighbor: [
    'You gave that {subject} {detail}, and this is a natural next step.',
    'Your {detail} for the {subject} tell me you’ll get on with it.',
    'Since the {subject} earned {detail} from you, I’d try its near neighbor.',
    'It has a lot in common with the {subject} you rated {detail}.',
  ],
  journalPraise: [
    'Your notes speak well of {subject}, and there’s plenty here.',
    'You’ve had good things to say about {subject} before.',
    'It has the {subject} that you praised in your journal.',
    'Your own tasting notes make the case for its {subject}.',
    'The {subject} you wrote about turns up here too.',
    'Going by your journal, you enjoy this kind of {subject}.',
  ],
  journalComplaint: [
    'Your notes suggest you’d rather not have much {subject}, and this keeps it low.',
    'I saw in your journal that {subject} can put you off, so I’ve steered away from it.',
    'Going by your notes, you’ll be glad it holds back on the {subject}.',
  ],
  journalUntried: [
    'I don’t see it among your recent tastings.',
    'It would make a change from your latest entries.',
    'Your recent pages don’t have one yet.',
  ],
};

export const FIRST_PICK_PHRASINGS: Partial<Phrasings> = {
  dish: [
    'Put the {subject} in front of me and I’d order {aStyle}.',
    'With the {subject}, {aStyle} is the first thing I’d reach for.',
    'For the {subject}, I’d start with {aStyle}.',
  ],
  flavor: [
    'For {subject}, start with {aStyle}.',
    'You asked for {subject}, and that’s {aStyle} all over.',
    'When someone asks for {subject}, my hand goes to the {style} tap first.',
    'For {subject}, it’s hard to beat {aStyle}.',
    'Ask me for {subject} and {aStyle} is what lands in front of you.',
  ],
  occasion: [
    '{subject}, my first thought is something {detail}, like {aStyle}.',
    'I’d want something {detail} {subject}, so start with {aStyle}.',
  ],
  drink: [
    '{aStyle} is the first glass I hand to {subject} drinkers, because of the {detail}.',
    'Coming from your {subject}, try {aStyle} for its {detail}.',
    'What carries over from your {subject} to {aStyle} is the {detail}.',
  ],
  orderedStyle: [
    'For {subject}, I’d start with {aStyle}.',
    'Going by your mention of {subject}, my first pour is {aStyle}.',
  ],
  excludedStyle: [
    'With {subject} off the table, I’d pour you {aStyle}.',
    'You ruled out {subject}, so try {aStyle} instead.',
  ],
  flavorAbsent: [
    'To keep clear of {subject}, I’d pour you {aStyle}.',
    'You won’t run into any {subject} in {aStyle}.',
  ],
  flavorRestrained: [
    'To keep the {subject} down, I’d start with {aStyle}.',
    '{aStyle} goes easy on the {subject}, as you asked.',
  ],
  neighbor: [
    'From {subject}, the natural next glass is {aStyle}.',
    'If you know {subject}, you’ll find plenty that’s familiar in {aStyle}.',
  ],
  limit: [
    'At about {detail}, {aStyle} fits your number.',
    '{aStyle} usually runs about {detail}, so you’re within bounds.',
  ],
  limitWarning: [
    '{aStyle} is usually about {detail}, but some run {subject}, so check the label.',
    'I’d go with {aStyle} at around {detail}; check the label, since some run {subject}.',
  ],
  flavorTolerated: ['Since you’re open to {subject}, I’d start with {aStyle}.'],
  strength: ['I’d go with {aStyle}, which usually lands around {detail}.'],
};

export const LATER_PICK_PHRASINGS: Partial<Phrasings> = {
  dish: [
    'Don’t overlook {aStyle} with the {subject}, either.',
    'It takes the {subject} in a different direction, and that works too.',
    'Were we sharing the {subject}, I’d get one of these for the table as well.',
    'Another good way to go with the {subject} is {aStyle}.',
    'Or try {aStyle} with the {subject}.',
    '{aStyle} does right by the {subject} too.',
  ],
  flavor: [
    'It also fits the bill for {subject}.',
    'Still on the trail of {subject}, I’d stop here next.',
    'Here’s another way to get {subject}.',
    '{aStyle} gets you {subject} by a different road.',
    'This is another one I pour when people want {subject}.',
    'Since you’re after {subject}, have a taste of this too.',
  ],
  occasion: [
    'Or go {detail} with {aStyle}.',
    'Another good one {subject} is {aStyle}.',
    'I’d be just as glad of this {subject}.',
  ],
  drink: ['Another way in from your {subject} is through the {detail} here.'],
  orderedStyle: ['Here’s another side of {subject}.', 'Staying with {subject}, try {aStyle}.'],
};
