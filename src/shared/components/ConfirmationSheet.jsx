import { ActionButton } from "./ActionButton";
import { BottomSheet } from "./BottomSheet";
import { useConfirmationStore } from "./confirmationStore";
import { TileGrid } from "./TileGrid";
import { Typography } from "./Typography";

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
