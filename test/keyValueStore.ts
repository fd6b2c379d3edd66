// Stands in for expo-sqlite/kv-store under Jest.
export const stored = new Map<string, string>();

export default {
  getItemAsync: async (key: string) => stored.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void stored.set(key, value),
  removeItem: async (key: string) => void stored.delete(key),
};
