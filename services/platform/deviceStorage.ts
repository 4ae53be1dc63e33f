import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

export const storage = createStorage(AsyncStorage, Date.now);
