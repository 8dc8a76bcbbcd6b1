import { act, cleanupAsync } from "@testing-library/react-native";
import { toast } from "sonner-native";

/** Toasts are kept outside React, so they and their timers would outlive the unmounted app. */
export async function terminateApp() {
  await act(async () => toast.dismiss());
  await cleanupAsync();
}
