import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { Dimensions } from "react-native";
import { configure } from "@testing-library/react-native";
import { terminateApp } from "./terminateApp";

// Expo replaces fetch and WebSocket with implementations that need native modules.
Object.assign(globalThis, globalThis.nodeNetwork);

// The preset's default is a 750-point window with 200% text.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

configure({ asyncUtilTimeout: 30000 });

// The query cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// Responses, FlashList and toasts update on real timers, outside act(). Tests wait for them with findBy queries.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await terminateApp();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
