import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Locus } from '@/astro/locus';
import { altitudesDeg, fractionOfNight, type Night } from '@/astro/night';

import { usePalette } from './palette';

const STROKE_PT = 2;
/** Narrower curves look as smooth with half the segments. */
const FINE_FROM_WIDTH_PT = 160;

interface AltitudeCurveProps {
  locus: Locus;
  night: Night;
  utcMs: number;
  heightPt: number;
}

interface PlotProps extends Omit<AltitudeCurveProps, 'utcMs'> {
  widthPt: number;
}

// Plain views, since a browser allows too few WebGL contexts for a canvas in every row.
const Plot = memo(function Plot({ locus, night, widthPt, heightPt }: PlotProps): ReactElement {
  const palette = usePalette();
  const frames = night.frames.filter((_, step) => widthPt >= FINE_FROM_WIDTH_PT || step % 2 === 0);
  const ys = altitudesDeg(locus, frames).map((altDeg) => heightPt * (1 - altDeg / 90));
  const stepPt = widthPt / (ys.length - 1);
  return (
    <>
      {night.lightSpans.map(({ from, to }, index) => (
        <View
          key={`light${index}`}
          style={{
            position: 'absolute',
            left: from * widthPt,
            width: (to - from) * widthPt,
            height: heightPt,
            backgroundColor: palette.line,
            opacity: 0.3,
          }}
        />
      ))}
      {ys.slice(1).map((toY, step) => {
        const fromY = ys[step]!;
        if (fromY > heightPt && toY > heightPt) return null;
        const lengthPt = Math.hypot(stepPt, toY - fromY) + STROKE_PT / 2;
        return (
          <View
            key={step}
            style={{
              position: 'absolute',
              left: (step + 0.5) * stepPt - lengthPt / 2,
              top: (fromY + toY - STROKE_PT) / 2,
              width: lengthPt,
              height: STROKE_PT,
              backgroundColor: palette.accent,
              transform: [{ rotate: `${Math.atan2(toY - fromY, stepPt).toFixed(4)}rad` }],
            }}
          />
        );
      })}
    </>
  );
});

/** Altitude from horizon to zenith through the night, with daylight and twilight shaded. */
export function AltitudeCurve({ utcMs, ...plot }: AltitudeCurveProps): ReactElement {
  const [widthPt, setWidthPt] = useState(0);
  return (
    <View
      aria-hidden
      testID="altitude-curve"
      className="overflow-hidden rounded bg-well"
      style={{ height: plot.heightPt }}
      onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
    >
      {widthPt > 0 && <Plot {...plot} widthPt={widthPt} />}
      <View
        className="absolute h-full w-px bg-ink"
        style={{ left: fractionOfNight(plot.night, utcMs) * (widthPt - 1) }}
      />
    </View>
  );
}
