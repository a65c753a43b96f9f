import { UNSAFE_REASONS } from './reasons';

/**
 * The classifier's classes, in the column order of its weights. A `request` says something about
 * the beer wanted; a `remark` ("thanks", "my sister is visiting") is harmless but doesn't.
 */
export const LABELS = ['request', 'remark', 'unreadable', 'offTopic', ...UNSAFE_REASONS] as const;

export type Label = (typeof LABELS)[number];
