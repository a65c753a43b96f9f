export { StyleListScreen as default } from '@/components/styles/StyleListScreen';
