export { TimeSheet as default } from '@/screens/time/TimeSheet';
