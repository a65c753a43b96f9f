export { AgeGateScreen as default } from '@/components/shell/AgeGateScreen';
