import type { ContrastQualityId } from '../taste/comparatives';

/** Each is true of a style that has the quality, and clearly more of it than `{subject}`, the first pick. */
export const CONTRAST_PHRASINGS: Record<ContrastQualityId, readonly string[]> = {
  smoke: [
    'The smoke makes it more of a gamble than the {subject}.',
    'If all that smoke sounds like too much, stay with the {subject}.',
  ],
  tart: [
    'Be ready for more pucker than the {subject} gives you.',
    'This is sharper than the {subject}, so ask for a taste first.',
    'Take it over the {subject} only if you enjoy a real tang.',
    'It’s the wild card, and a good deal sharper than the {subject}.',
  ],
  dark: [
    'The color is deeper than in the {subject}, but don’t let that put you off.',
    'It pours several shades deeper than the {subject}.',
  ],
  hoppy: [
    'Hop lovers should skip the {subject} and come straight here.',
    'Choose it over the {subject} if you like to smell the hops before you taste them.',
    'The hops get a much bigger part here than in the {subject}.',
    'It’s here in case the {subject} leaves you missing hops.',
  ],
  roasty: [
    'There’s more roast here than in the {subject}, if you like a burnt edge on things.',
    'The roast is turned up a notch from the {subject}.',
    'Lean this way if the {subject} sounds short on roast.',
  ],
  fruity: [
    'Pick it over the {subject} if a bit more fruit appeals.',
    'The fruit is what you’d be trading the {subject} for.',
    'It shows a lot more fruit than the {subject} does.',
    'Should you want something riper than the {subject}, this is your glass.',
  ],
  spicy: [
    'It brings spice that the {subject} can’t match.',
    'A little extra spice is the reason to choose it over the {subject}.',
  ],
  sweet: [
    'A sweet tooth will prefer it to the {subject}.',
    'This is a softer, rounder option than the {subject}.',
    'It leaves more sweetness behind than the {subject} does.',
  ],
  dry: [
    'It leaves less behind on the tongue than the {subject} does.',
    'Go this way for a beer that stops more cleanly than the {subject}.',
    'The finish is leaner than in the {subject}, which some people much prefer.',
  ],
  strong: [
    'Mind that it’s a size up from the {subject} in strength.',
    'It carries more alcohol than the {subject}, so I’d pour it smaller.',
    'Take this one more slowly than the {subject}.',
  ],
  light: [
    'It sits lighter than the {subject}, if that matters today.',
    'Keep it in mind if you’d like less weight than the {subject} has.',
    'This is a nimbler choice than the {subject}.',
  ],
  malty: [
    'Malt lovers will be happier here than with the {subject}.',
    'There’s more malt to sink into here than in the {subject}.',
  ],
  bitter: [
    'It bites harder than the {subject}, in a good way.',
    'Save it for when you want a firmer finish than the {subject} has.',
    'You’ll feel more of an edge at the end than with the {subject}.',
  ],
};
