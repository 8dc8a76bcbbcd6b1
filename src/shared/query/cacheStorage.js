import AsyncStorage from "@react-native-async-storage/async-storage";

export const CACHE_KEY_PREFIX = "query";
// Android allows 6 MB in total and about 2 MB an entry. A character takes up to 3 bytes,
// so these lengths leave at least 1.5 MB for drafts.
const MAX_TOTAL_LENGTH = 1_500_000;
const MAX_ENTRY_LENGTH = 500_000;

async function listCacheKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX));
}

async function loadEntryLengths() {
  const entries = await AsyncStorage.multiGet(await listCacheKeys());
  return new Map(entries.map(([key, value]) => [key, value.length]));
}

/** Returns a storage for the query persister that evicts the least recently written entries. */
export function createCacheStorage() {
  /** @type {Map<string, number> | undefined} In the order of writing. */
  let entryLengths;
  let lastWrite = Promise.resolve();

  function enqueueWrite(write) {
    // write runs whether or not the previous one failed; that failure went to its own caller.
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  async function removeEntry(key) {
    entryLengths?.delete(key);
    await AsyncStorage.removeItem(key);
  }

  async function writeEntry(key, value) {
    if (value.length > MAX_ENTRY_LENGTH) {
      return removeEntry(key);
    }
    entryLengths ??= await loadEntryLengths();
    entryLengths.delete(key);
    let totalLength = [...entryLengths.values()].reduce(
      (sum, length) => sum + length,
      value.length,
    );
    for (const [oldestKey, length] of entryLengths) {
      if (totalLength <= MAX_TOTAL_LENGTH) break;
      totalLength -= length;
      await removeEntry(oldestKey);
    }
    entryLengths.set(key, value.length);
    await AsyncStorage.setItem(key, value);
  }

  async function removeAllEntries() {
    entryLengths = new Map();
    await AsyncStorage.multiRemove(await listCacheKeys());
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => enqueueWrite(() => writeEntry(key, value)),
    removeItem: (key) => enqueueWrite(() => removeEntry(key)),
    clear: () => enqueueWrite(removeAllEntries),
  };
}
