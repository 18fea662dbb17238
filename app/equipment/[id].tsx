import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EquipmentForm } from '@/screens/planning/EquipmentForm';

export default function EquipmentRoute(): ReactElement {
  return <EquipmentForm id={useLocalSearchParams<{ id: string }>().id} />;
}
