import { findStyle } from '@/data/catalog';
import { isRecord } from '@/data/json';

import { GUIDE_LIMITS, type GuideResponse, type Recommendation } from './contract';

/** Far above any real reason or decline. It bounds the size of the stored thread. */
const MAX_REPLY_TEXT_LENGTH = 2000;

function isReplyText(value: unknown): value is string {
  return typeof value === 'string' && value.length <= MAX_REPLY_TEXT_LENGTH;
}

export function isRecommendationList(value: unknown): value is Recommendation[] {
  return (
    Array.isArray(value) &&
    value.every(
      (item) => isRecord(item) && typeof item.styleId === 'string' && isReplyText(item.reason),
    )
  );
}

export function isGuideResponse(body: unknown): body is GuideResponse {
  if (!isRecord(body)) return false;
  if ('declined' in body) return body.declined === true && isReplyText(body.message);
  return isRecommendationList(body.recommendations) && Number.isInteger(body.remaining);
}

/** Drops unknown and repeated style ids, then any recommendation beyond the limit. */
export function selectKnownRecommendations(
  recommendations: readonly Recommendation[],
): Recommendation[] {
  const styleIds = recommendations.map(({ styleId }) => styleId);
  return recommendations
    .filter(({ styleId }, index) => findStyle(styleId) && styleIds.indexOf(styleId) === index)
    .slice(0, GUIDE_LIMITS.recommendationCount)
    .map(({ styleId, reason }) => ({ styleId, reason }));
}
