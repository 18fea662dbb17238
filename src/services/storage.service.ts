import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage } from './app-storage';

export const storage = createStorage(AsyncStorage);
