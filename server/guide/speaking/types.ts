/** One sentence of a reason: the ways it can be worded, and the values for their slots. */
export type SentencePlan = {
  phrasings: readonly string[];
  /** Used before any of `phrasings`, unless they would repeat something. */
  lines?: readonly string[];
  /** Kept even when it repeats an earlier sentence. */
  isRequired?: boolean;
  subject?: string;
  detail?: string;
};
