import type { ReactElement } from 'react';
import { View } from 'react-native';

import { wrapDeg } from '@/astro/vector';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';

import type { DraftProps } from './plan-draft';

const TURNS = [
  { label: '−15°', deg: -15 },
  { label: '−1°', deg: -1 },
  { label: '+1°', deg: 1 },
  { label: '+15°', deg: 15 },
];

/** The four buttons then still share one line on the narrowest phone. */
const TURN_MAX_SCALE = 1.5;

export function RotationRow({ draft, onChange }: DraftProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center rounded-control border border-edge bg-panel p-1">
      {/* A fixed least width keeps the buttons still under a finger as the digits change. */}
      <Label aria-live="polite" className="min-w-[118px] py-2 pl-3">
        Rotation {draft.rotation_deg}°
      </Label>
      <View className="grow flex-row gap-1">
        {TURNS.map(({ label, deg }) => (
          <Touchable
            key={label}
            onPress={() => onChange({ rotation_deg: wrapDeg(draft.rotation_deg + deg) })}
            className="grow items-center justify-center rounded-control border border-edge bg-raised"
          >
            <Label variant="strong" maxScale={TURN_MAX_SCALE}>
              {label}
            </Label>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
