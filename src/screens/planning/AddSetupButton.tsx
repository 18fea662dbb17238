import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

export function AddSetupButton(): ReactElement {
  return <Button label="Add setup" icon="plus" onPress={() => router.push('/equipment/new')} />;
}
