import { create } from "zustand";
import { ActionButton } from "./ActionButton";
import { BottomSheet } from "./BottomSheet";
import { TileGrid } from "./TileGrid";
import { Typography } from "./Typography";

const useConfirmationStore = create(() => ({ isOpen: false, request: null, requestCount: 0 }));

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

/** Shows the requests of confirmAction. The provider tree mounts it once. */
export function ConfirmationSheet() {
  const { isOpen, request, requestCount } = useConfirmationStore();
  if (!request) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    isDestructive = true,
    resolve,
  } = request;

  function answerRequest(isConfirmed) {
    useConfirmationStore.setState({ isOpen: false });
    resolve(isConfirmed);
  }

  return (
    <BottomSheet key={requestCount} isOpen={isOpen} onClose={() => answerRequest(false)}>
      <Typography role="heading" variant="display">
        {title}
      </Typography>
      <Typography tone="textSecondary" className="mb-2">
        {message}
      </Typography>
      <TileGrid columnCount={2}>
        <ActionButton
          variant="secondary"
          label={cancelLabel}
          onPress={() => answerRequest(false)}
        />
        <ActionButton
          variant={isDestructive ? "destructive" : "primary"}
          label={confirmLabel}
          onPress={() => answerRequest(true)}
        />
      </TileGrid>
    </BottomSheet>
  );
}
