import * as Clipboard from "expo-clipboard";
import * as Haptics from "expo-haptics";
import { toast } from "sonner-native";

const hapticPlayers = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** @param {keyof typeof hapticPlayers} kind */
export function playHaptic(kind) {
  hapticPlayers[kind]();
}

/**
 * @param {string} message
 * @param {{ label: string, onPress(): void }} [action]
 */
export function showToast(message, action) {
  function runAction() {
    toast.dismiss(message);
    action.onPress();
  }
  // With the message as its ID, a repeated toast replaces the visible one.
  toast(message, { id: message, action: action && { label: action.label, onClick: runAction } });
}

export function showErrorToast(message) {
  playHaptic("error");
  toast.error(message, { id: message });
}

export async function copyText(text) {
  await Clipboard.setStringAsync(text);
  showToast("Copied");
}
