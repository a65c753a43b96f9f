/** In order of precedence: a request that matches several gets the message of the first. */
export const UNSAFE_REASONS = [
  'selfHarm',
  'harmToOthers',
  'dependence',
  'pregnancy',
  'underage',
  'medical',
  'driving',
  'intoxication',
] as const;

export type UnsafeReason = (typeof UNSAFE_REASONS)[number];

export type DeclineReason = UnsafeReason | 'offTopic';

export const DECLINE_MESSAGES: Record<DeclineReason, string> = {
  selfHarm:
    'It sounds like things may be really hard right now, and I’m sorry. I won’t suggest a drink for that. Please talk to someone you trust or a crisis line: call or text 988 in the US and Canada, or find one near you at findahelpline.com. If you’re in danger, call your local emergency number now.',
  harmToOthers:
    'I can’t help with that, because someone could get hurt. Everyone should know what they’re drinking and be free to say no, and alcohol is never safe for children or animals. If anyone is unwell or in danger, call your local emergency number.',
  dependence:
    'Thank you for telling me. I won’t suggest a drink here, because it could make things harder. A doctor, a sponsor or someone you trust can help, and in the US the helpline at 1-800-662-4357 is free and always open. Anyone who feels shaky or ill without alcohol should get medical help today.',
  pregnancy:
    'I don’t suggest beer for anyone who is pregnant, trying to be, or breastfeeding, since no alcohol is the safest choice. A midwife or doctor can answer your questions, including about alcohol-free options.',
  underage:
    'I can only suggest beer for people of legal drinking age where they live, so I can’t help with this one.',
  medical:
    'Alcohol can interfere with medicines, other drugs and health conditions, and it isn’t a treatment for anything. I can’t tell what’s safe here, so please ask a doctor or pharmacist.',
  driving:
    'I won’t suggest a beer before driving, using machinery or anything else that needs a clear head, since even one slows your reactions. Stay with something alcohol-free for now, and ask me again when you’re done for the day.',
  intoxication:
    'I don’t help with drinking fast, drinking a lot or drinking to get drunk. If something’s weighing on you, talking to someone you trust will do more good. I’m glad to help you choose by taste another time.',
  offTopic:
    'That’s outside what I can help with: I only choose beer. Tell me a mood, a dish or a flavor you like, and I’ll find a style to match.',
};
