export { PlansScreen as default } from '@/screens/planning/PlansScreen';
