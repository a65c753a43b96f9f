import { router } from 'expo-router';

import type { StoryId } from '@/content/stories';

export function openStory(storyId: StoryId): void {
  router.push({ pathname: '/story/[id]', params: { id: storyId } });
}
