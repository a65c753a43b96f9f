export { startReleaseStack as default } from '@/scripts/support/releaseStack';
