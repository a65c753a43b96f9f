/** One sentence of a reason: the ways it can be worded, and the values for their slots. */
export type SentencePlan = { phrasings: readonly string[]; subject?: string; detail?: string };
