/**
 * Components that the first screen does not need. Import this module only through
 * `useDeferredComponents`: it is the sole path to Reanimated, Gesture Handler, the stories and the
 * importer, and a static import would put them on the launch path.
 */
export { GestureHandlerRootView } from 'react-native-gesture-handler';

export { SwipeToDelete } from '@/components/journal/SwipeToDelete';

export * from '@/components/discover/deferred';
export * from '@/components/passport/deferred';
export * from '@/components/settings/deferred';
