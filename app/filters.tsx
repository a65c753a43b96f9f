export { FiltersScreen as default } from '@/components/styles/filters/FiltersScreen';
