import Storage from 'expo-sqlite/kv-store';

/** Small settings that belong to the device and to no book. They are in no backup. */
export const preferences = {
  get: (key: string): Promise<string | null> => Storage.getItemAsync(key),
  set: (key: string, value: string): Promise<void> => Storage.setItemAsync(key, value),
  remove: (key: string): Promise<void> => Storage.removeItem(key),
};
