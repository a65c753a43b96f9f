export { PassportScreen } from './PassportScreen';
export { StampLanding } from './StampLanding';
