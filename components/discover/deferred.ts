export { DiscoverScreen } from './DiscoverScreen';
export { StoryScreen } from './StoryScreen';
