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
import { Touchable } from '@/components/Touchable';
import { useFontScale } from '@/components/use-font-scale';

import { subtitleOf } from '../object/object-facts';

/** Above this text size, the curve goes under the text. */
const SIDE_BY_SIDE_MAX_SCALE = 1.3;

interface ResultRowProps {
  object: SkyObject;
  frame: SkyFrame;
  onChoose: (object: SkyObject) => void;
}

export const ResultRow = memo(function ResultRow({
  object,
  frame,
  onChoose,
}: ResultRowProps): ReactElement {
  const stacked = useFontScale() > SIDE_BY_SIDE_MAX_SCALE;
  const vmag = magnitudeAt(object, frame);
  const { horizontal } = placeOf(object.locus, frame);
  const up = horizontal && isUp(object.locus, frame);
  return (
    <Touchable
      testID="search-result"
      onPress={() => onChoose(object)}
      className={`gap-3 rounded-control bg-panel px-4 py-3 ${stacked ? '' : 'flex-row items-center'}`}
    >
      <View className={stacked ? '' : 'flex-1'}>
        <Label variant="heading">{object.name}</Label>
        <Label variant="caption" tone="muted">
          {subtitleOf(object)}
          {vmag !== null && ` · mag\u00a0${formatMagnitude(vmag)}`}
        </Label>
        {horizontal && (
          <Label variant="caption" tone={up ? 'accent' : 'muted'}>
            {up
              ? `Up now · ${formatDegrees(Math.max(0, horizontal.altDeg), 0)} ${compassPoint(horizontal.azDeg)}`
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
