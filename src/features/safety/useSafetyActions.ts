export { useSafetyActions } from './hooks/useSafetyActions';
