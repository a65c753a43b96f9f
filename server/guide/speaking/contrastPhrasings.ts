import type { ContrastQualityId } from '../taste/comparatives';

/** Each is true of a style that has the quality, and clearly more of it than `{subject}`, the first pick. */
export const CONTRAST_PHRASINGS: Record<ContrastQualityId, readonly string[]> = {
  smoke: [
    'The smoke makes it the gamble of the bunch.',
    'If all that smoke sounds like too much, stay with the {subject}.',
    'People either love the smoke or hand the glass back.',
  ],
  tart: [
    'Be ready for more pucker than the {subject} gives you.',
    'This is the sharp one, so ask for a taste first.',
    'Go here only if you enjoy a real tang.',
    'It’s the wild card, and a good deal sharper than the {subject}.',
  ],
  dark: [
    'Don’t let the deeper color put you off.',
    'It pours several shades deeper than the {subject}.',
    'This is the one if you like some color in the glass.',
  ],
  hoppy: [
    'Hop lovers should skip the {subject} and come straight here.',
    'Choose it if you like to smell the hops before you taste them.',
    'The hops get a much bigger part this time.',
    'It’s here in case you’d miss the hops.',
    'Anyone at the table who likes hops will want this one.',
  ],
  roasty: [
    'There’s more roast here, if you like a burnt edge on things.',
    'The roast is turned up a notch for this one.',
    'Lean this way if the {subject} sounds short on roast.',
  ],
  fruity: [
    'Pick it if a bit more fruit appeals.',
    'The fruit is what you’d be trading the {subject} for.',
    'It shows a lot more fruit, and you’ll notice before the glass reaches you.',
    'Should you want something riper, this is your glass.',
  ],
  spicy: [
    'It brings spice that the {subject} can’t match.',
    'A little extra spice is the reason to choose it.',
    'Order this one if you season everything twice.',
  ],
  sweet: [
    'A sweet tooth will prefer it to the {subject}.',
    'This is the softer, rounder option.',
    'It leaves more sweetness behind, if that’s how you like to finish.',
  ],
  dry: [
    'It leaves less behind on the tongue than the {subject} does.',
    'Go this way if you like a beer that stops cleanly.',
    'The finish is leaner, which some people much prefer.',
  ],
  strong: [
    'Mind that it’s a size up from the {subject} in strength.',
    'It carries more alcohol, so I’d pour it smaller.',
    'Take this one more slowly.',
  ],
  light: [
    'It sits lighter than the {subject}, if that matters today.',
    'Keep it in mind if you’d like less weight in the glass.',
    'This is the nimbler choice.',
  ],
  malty: [
    'Malt lovers will be happier here than with the {subject}.',
    'There’s more malt to sink into with this one.',
    'Take it if you want the grain to do more of the work.',
  ],
  bitter: [
    'It bites harder than the {subject}, in a good way.',
    'Save it for when you want a firmer finish.',
    'You’ll feel more of an edge at the end.',
  ],
};
