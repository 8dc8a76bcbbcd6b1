import AsyncStorage from "@react-native-async-storage/async-storage";
import { createCacheStorage } from "./cacheStorage";

const LARGE_VALUE = "x".repeat(450_000);

async function writeLargeEntries(storage, keys) {
  await Promise.all(keys.map((key) => storage.setItem(key, LARGE_VALUE)));
}

test("evicts the least recently written entry at the size limit", async () => {
  await writeLargeEntries(createCacheStorage(), [
    "query-a",
    "query-b",
    "query-c",
    "query-a",
    "query-d",
  ]);

  expect(await AsyncStorage.getAllKeys()).toEqual(["query-a", "query-c", "query-d"]);
});

test("counts the entries of an earlier launch", async () => {
  await writeLargeEntries(createCacheStorage(), ["query-a", "query-b", "query-c"]);

  await writeLargeEntries(createCacheStorage(), ["query-d"]);

  expect(await AsyncStorage.getAllKeys()).toHaveLength(3);
});

test("drops an entry that Android could not read back", async () => {
  const storage = createCacheStorage();
  await storage.setItem("query-a", "outdated");

  await storage.setItem("query-a", "x".repeat(700_000));

  expect(await storage.getItem("query-a")).toBeNull();
});

test("keeps drafts when it is cleared", async () => {
  const storage = createCacheStorage();
  await AsyncStorage.setItem("drafts", "text");
  await storage.setItem("query-a", "cached");

  await storage.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual(["drafts"]);
});
