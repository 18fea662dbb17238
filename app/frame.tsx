import type { ReactElement } from 'react';

import { FrameSheet } from '@/screens/planning/FrameSheet';
import { Planner } from '@/screens/planning/Planner';

export default function FrameRoute(): ReactElement {
  return <Planner title="Field of view" sheet={FrameSheet} />;
}
