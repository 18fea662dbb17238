import type { ReactElement } from 'react';

import { MosaicSheet } from '@/screens/planning/MosaicSheet';
import { Planner } from '@/screens/planning/Planner';

export default function MosaicRoute(): ReactElement {
  return <Planner title="Mosaic" sheet={MosaicSheet} />;
}
