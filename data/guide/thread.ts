import type { Timestamp } from '@/data/dates';
import { isTimestamp } from '@/data/journal/entrySchema';
import { isRecord } from '@/data/json';

import type { Recommendation } from './contract';
import { isRecommendationList } from './response';

/** Two full days of questions and answers. */
export const MAX_MESSAGE_COUNT = 40;

export type GuideMessage = {
  /** For a user message, also the `requestId` of every attempt to send it. */
  id: string;
  role: 'user' | 'guide';
  /** The request, or the guide's decline. Empty in any other guide message. */
  text: string;
  recommendations: Recommendation[];
  createdAt: Timestamp;
  /** Always `done` for a guide message. */
  status: 'pending' | 'done' | 'failed';
};

export type Exchange = { question: GuideMessage; answer: GuideMessage | undefined };

function isGuideMessage(value: unknown): value is GuideMessage {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    (value.role === 'user' || value.role === 'guide') &&
    typeof value.text === 'string' &&
    isRecommendationList(value.recommendations) &&
    isTimestamp(value.createdAt) &&
    (value.status === 'pending' || value.status === 'done' || value.status === 'failed')
  );
}

export function parseMessages(data: unknown): GuideMessage[] | null {
  return Array.isArray(data) && data.every(isGuideMessage) ? data : null;
}

/** Appends `newMessages`, removing earlier messages with the same ids and the oldest overflow. */
export function appendMessages(
  messages: readonly GuideMessage[],
  newMessages: readonly GuideMessage[],
): GuideMessage[] {
  const newIds = newMessages.map(({ id }) => id);
  const otherMessages = messages.filter(({ id }) => !newIds.includes(id));
  return [...otherMessages, ...newMessages].slice(-MAX_MESSAGE_COUNT);
}

export function failPendingMessages(messages: readonly GuideMessage[]): GuideMessage[] {
  return messages.map((message) =>
    message.status === 'pending' ? { ...message, status: 'failed' } : message,
  );
}

/** Pairs each user message with the guide message that directly follows it. */
export function groupExchanges(messages: readonly GuideMessage[]): Exchange[] {
  return messages.flatMap((question, index) => {
    if (question.role !== 'user') return [];
    const nextMessage = messages[index + 1];
    return { question, answer: nextMessage?.role === 'guide' ? nextMessage : undefined };
  });
}
