import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ObjectSheet } from '@/screens/object/ObjectSheet';

export default function ObjectRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ObjectSheet id={id} />;
}
