import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";
import { showErrorToast } from "./feedback";
import { DEEP_LINK_PREFIX } from "./navigation";
import { useServices } from "./services";

/** Opens an http or https address in the in-app browser, and a mailto address in the mail app. */
export async function openExternalLink(url) {
  try {
    await (url.startsWith("mailto:") ? Linking.openURL(url) : openBrowserAsync(url));
  } catch {
    showErrorToast("No app on this device can open that link");
  }
}

/** @returns {(link: { title: string, path: string }) => void} Opens the share sheet with a deep link. */
export function useShareLink() {
  const { shareService } = useServices();
  return ({ title, path }) =>
    shareService
      .shareLink({ title, url: DEEP_LINK_PREFIX + path })
      .catch(() => showErrorToast("Sharing didn’t work. Try again"));
}
