import type { ReactElement } from 'react';
import { View } from 'react-native';

export const SkyCanvas = (): ReactElement => <View className="absolute inset-0" />;
