import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from '../types';

export const settings: TextStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
