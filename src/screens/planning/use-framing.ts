import { useEffect, useMemo } from 'react';

import { type Grid, layOutMosaic, type Mosaic } from '@/astro/mosaic';
import { fieldOfView, type Optics } from '@/astro/optics';
import { turnView, useViewStore } from '@/stores/view.store';

/** Draws the grid on the sky and fits the view to it. A tap on the sky moves its centre. */
export function useFraming(
  optics: Optics,
  { center_ra, center_dec, rows, cols, overlap_pct, rotation_deg }: Grid,
  onChange: (change: Partial<Grid>) => void,
): Mosaic {
  const mosaic = useMemo(() => {
    const grid = { center_ra, center_dec, rows, cols, overlap_pct, rotation_deg };
    return layOutMosaic(fieldOfView(optics), grid);
  }, [optics, center_ra, center_dec, rows, cols, overlap_pct, rotation_deg]);

  useEffect(() => {
    useViewStore.setState({
      framing: mosaic,
      onPlaceTap: ({ raDeg, decDeg }) => onChange({ center_ra: raDeg, center_dec: decDeg }),
    });
    return () => useViewStore.setState({ framing: null, onPlaceTap: null });
  }, [mosaic, onChange]);

  // The room for the grid changes with the sheet: when it opens, and when the phone is turned.
  const sheetRect = useViewStore((state) => state.sheetRect);
  const fitDiameterDeg = Math.hypot(mosaic.totalField.widthDeg, mosaic.totalField.heightDeg);
  useEffect(() => {
    turnView({ locus: { raDeg: center_ra, decDeg: center_dec }, fitDiameterDeg });
  }, [center_ra, center_dec, fitDiameterDeg, sheetRect]);

  return mosaic;
}
