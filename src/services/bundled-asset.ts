import { Asset } from 'expo-asset';

import { ASSET_MODULES } from './asset-modules';

/** The path is relative to assets/. */
export function bundledAsset(path: string): Asset {
  const assetModule = ASSET_MODULES[path];
  if (assetModule === undefined) throw new Error(`${path} is not bundled with the app.`);
  return Asset.fromModule(assetModule);
}
