export { EquipmentScreen as default } from '@/screens/planning/EquipmentScreen';
