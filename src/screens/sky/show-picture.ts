import type { ISkiaViewApi, SkiaPictureView, SkPicture } from '@shopify/react-native-skia';

/** Installed by Skia's native module. */
declare const SkiaViewApi: ISkiaViewApi;

/** What the view's own `picture` prop does, without a React render. */
export function showPicture(view: SkiaPictureView, picture: SkPicture): void {
  SkiaViewApi.setJsiProperty(view.nativeId, 'picture', picture);
  view.redraw();
}
