import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { placeOf } from '@/astro/apparent';
import { compassPoint, formatDegrees, formatMagnitude } from '@/astro/format-angle';
import type { SkyFrame } from '@/astro/frames';
import { nightAt } from '@/astro/night';
import { isUp } from '@/astro/rise-set';
import { magnitudeAt } from '@/catalog/best-now';
import type { SkyObject } from '@/catalog/sky-object';
import { AltitudeCurve } from '@/components/AltitudeCurve';
import { Label } from '@/components/Label';
import { goToTarget } from '@/components/navigation';
import { Touchable } from '@/components/Touchable';
import { useLargeText } from '@/components/typography';

import { typeOf } from '../object/object-facts';

interface ResultRowProps {
  object: SkyObject;
  frame: SkyFrame;
  /** The frame is that of the coming nightfall, not of the sky on show. */
  later?: boolean;
}

export const ResultRow = memo(function ResultRow({
  object,
  frame,
  later,
}: ResultRowProps): ReactElement {
  const stacked = useLargeText();
  const vmag = magnitudeAt(object, frame);
  const { horizontal } = placeOf(object.locus, frame);
  const up = horizontal && isUp(object.locus, frame);
  return (
    <Touchable
      testID="search-result"
      onPress={() => goToTarget(object)}
      className={`gap-3 rounded-control border border-edge bg-panel px-4 py-3 ${stacked ? '' : 'flex-row items-center'}`}
    >
      <View className={stacked ? '' : 'flex-1'}>
        <Label variant="heading">
          {object.name}
          {object.otherName && <Label> {object.otherName}</Label>}
        </Label>
        <Label variant="caption" tone="muted">
          {typeOf(object)}
          {vmag !== null && ` · mag\u00a0${formatMagnitude(vmag)}`}
        </Label>
        {horizontal && (
          <Label variant="caption" tone={up && !later ? 'accent' : 'muted'}>
            {up
              ? `${later ? 'At nightfall' : 'Up now'} · ${formatDegrees(Math.max(0, horizontal.altDeg), 0)} ${compassPoint(horizontal.azDeg)}`
              : 'Below the horizon'}
          </Label>
        )}
      </View>
      {frame.site && (
        <View className={stacked ? '' : 'w-[96px]'}>
          <AltitudeCurve
            locus={object.locus}
            night={nightAt(frame.utcMs, frame.site)}
            utcMs={frame.utcMs}
            heightPt={44}
          />
        </View>
      )}
    </Touchable>
  );
});
