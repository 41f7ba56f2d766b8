import AsyncStorage from '@react-native-async-storage/async-storage';

const CACHE_KEY = 'telehf.cache';

let isWritten = Promise.resolve(true);

/** Where redux-persist keeps the cache. It tells nobody of a failed write, so this does. */
export const cacheStorage = {
  getItem: (): Promise<string | null> => AsyncStorage.getItem(CACHE_KEY),
  setItem: (_key: string, value: string): Promise<boolean> =>
    (isWritten = AsyncStorage.setItem(CACHE_KEY, value).then(
      () => true,
      () => false,
    )),
  removeItem: (): Promise<void> => {
    isWritten = Promise.resolve(false);
    return AsyncStorage.removeItem(CACHE_KEY);
  },
  /** Whether the last state handed over is on disk. */
  isWritten: (): Promise<boolean> => isWritten,
};
