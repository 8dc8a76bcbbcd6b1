import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "sessionToken";
// The token stays out of backups, and is readable when a notification starts the app on a locked phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
