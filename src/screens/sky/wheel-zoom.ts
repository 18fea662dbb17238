import type { ViewProps } from 'react-native';

import type { SkySession } from './sky-session';

/** Phones have no wheel. */
export const wheelZoomProps = (_session: SkySession): ViewProps => ({});
