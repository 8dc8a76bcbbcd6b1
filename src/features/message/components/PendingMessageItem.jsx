import RotateCw from "lucide-react-native/icons/rotate-cw";
import { View } from "react-native";
import { ActionButton, FieldError, Typography } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useSendMessage } from "../hooks/useSendMessage";
import { editPendingMessage } from "../services/messageDrafts";
import { useSendStateStore } from "../store/useSendStateStore";
import { MessageBubble } from "./MessageBubble";

/** Shows the body as plain text, since only the server parses markup. */
export function PendingMessageItem({ userId, pendingMessage }) {
  const { adId, body, draftKey, images } = pendingMessage;
  const { isSending, errorMessage } = useSendStateStore((states) => states[draftKey]) ?? {};
  const sendMessage = useSendMessage(userId);
  return (
    <View className="items-end gap-0.5 px-4 pb-2">
      <MessageBubble isOwn images={images} adId={adId}>
        {body !== "" && <Typography tone="textSecondary">{body}</Typography>}
      </MessageBubble>
      {isSending ? (
        <Typography variant="metadata" tone="textMuted" className="px-1">
          Sending…
        </Typography>
      ) : (
        <>
          <FieldError message={joinDetails("Not sent", errorMessage)} className="px-1 text-right" />
          <View className="flex-row flex-wrap justify-end gap-x-2">
            <ActionButton
              isCompact
              variant="outline"
              label="Edit"
              onPress={() => editPendingMessage(userId, pendingMessage)}
            />
            <ActionButton
              isCompact
              isWrite
              variant="secondary"
              icon={RotateCw}
              label="Send again"
              onPress={() => sendMessage(pendingMessage)}
            />
          </View>
        </>
      )}
    </View>
  );
}
