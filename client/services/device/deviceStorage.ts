import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

export const deviceStorage: KeyValueStorage = {
  loadText: (key) => AsyncStorage.getItem(key),
  saveText: (key, text) => AsyncStorage.setItem(key, text),
  deleteText: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
};
