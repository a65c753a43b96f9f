import type { GuideRequest, Recommendation } from '@/data/guide/contract';

export type GuideQuery = Pick<GuideRequest, 'text' | 'entries' | 'styleIds'>;

export type GuideAnswer =
  { recommendations: Recommendation[] } | { declined: true; message: string };

export type GuideEngine = {
  answer(query: GuideQuery): Promise<GuideAnswer>;
  close(): Promise<void>;
};
