import type { SkPicture } from '@shopify/react-native-skia';
import type { SkPicture as KitPicture, Surface } from 'canvaskit-wasm';
import type { ReactElement } from 'react';
import { useEffect, useRef } from 'react';

import type { PictureViewProps } from './PictureView';

/** Skia's own web view polls on every display frame, also while the sky rests or is covered. */
export function PictureView({ session }: PictureViewProps): ReactElement {
  const ref = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const element = ref.current!;
    const context = CanvasKit.MakeWebGLContext(CanvasKit.GetWebGLContext(element))!;
    let target: { surface: Surface; canvas: ReturnType<Surface['getCanvas']> } | undefined;
    const stop = session.start((picture, { widthPt, heightPt, pixelRatio }) => {
      const width = Math.round(widthPt * pixelRatio);
      const height = Math.round(heightPt * pixelRatio);
      if (!target || element.width !== width || element.height !== height) {
        target?.surface.delete();
        Object.assign(element, { width, height });
        const { SRGB } = CanvasKit.ColorSpace;
        const surface = CanvasKit.MakeOnScreenGLSurface(context, width, height, SRGB)!;
        target = { surface, canvas: surface.getCanvas() };
        target.canvas.scale(pixelRatio, pixelRatio);
      }
      target.canvas.clear(CanvasKit.TRANSPARENT);
      target.canvas.drawPicture((picture as SkPicture & { ref: KitPicture }).ref);
      target.surface.flush();
    });
    return () => {
      stop();
      target?.surface.delete();
      context.delete();
    };
  }, [session]);
  return <canvas ref={ref} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
