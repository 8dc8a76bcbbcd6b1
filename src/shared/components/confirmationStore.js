import { create } from "zustand";

export const useConfirmationStore = create(() => ({
  isOpen: false,
  request: null,
  requestCount: 0,
}));

/**
 * Asks before an action that cannot be undone.
 *
 * @param {{ title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }} request
 * @returns {Promise<boolean>} Whether the user confirmed.
 */
export function confirmAction(request) {
  return new Promise((resolve) => {
    useConfirmationStore.setState(({ requestCount }) => ({
      isOpen: true,
      request: { ...request, resolve },
      requestCount: requestCount + 1,
    }));
  });
}
