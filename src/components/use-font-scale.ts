import { useWindowDimensions } from 'react-native';

/** The system's text size as a factor; 1 is the default. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
