import Check from "lucide-react-native/icons/check";
import Reply from "lucide-react-native/icons/reply";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { ActionButton, Card, IconButton, Typography, UserIdentity } from "@shared/components";
import { formatDateTime } from "@shared/format";
import { openExternalLink } from "@shared/links";
import { useInboxAction } from "../hooks/useContactMessages";
import { deleteContactMessage, setContactMessageStatus } from "../services/helpRequests";

const GUEST = { username: "Guest" };

const STATUS_ACTIONS = {
  open: { nextStatus: "resolved", label: "Resolve", icon: Check },
  resolved: { nextStatus: "open", label: "Reopen", icon: RotateCcw },
};

/** The address is encoded too, since "?" and "&" are valid in it and would add header fields. */
function buildReplyUrl({ email, subject }) {
  const address = email.split("@").map(encodeURIComponent).join("@");
  return `mailto:${address}?subject=${encodeURIComponent(`Re: ${subject}`)}`;
}

export function ContactMessageCard({ contactMessage }) {
  const { id, sender, email, subject, message, status, createdAt } = contactMessage;
  const { nextStatus, ...statusButtonProps } = STATUS_ACTIONS[status];
  const { runAction, isPending } = useInboxAction();

  const confirmDeletion = () =>
    runAction(() => deleteContactMessage(id), {
      title: "Delete this message?",
      message: "It is removed for all moderators, with its email address.",
      confirmLabel: "Delete",
    });

  return (
    <Card className="mx-4 my-1 gap-2 px-4 pb-2 pt-4">
      <View className="flex-row items-center justify-between">
        <UserIdentity
          user={sender ?? GUEST}
          isLinked={Boolean(sender)}
          avatarSize={36}
          detail={formatDateTime(createdAt)}
        />
        <IconButton
          isWrite
          icon={Trash}
          label="Delete message"
          size={20}
          tone="textMuted"
          onPress={confirmDeletion}
        />
      </View>
      <Typography role="heading" variant="title">
        {subject}
      </Typography>
      <Typography selectable tone="textSecondary">
        {message}
      </Typography>
      <Typography selectable variant="metadata" tone="textMuted">
        {email} · not verified
      </Typography>
      <View className="flex-row flex-wrap gap-x-2">
        <ActionButton
          isCompact
          variant="secondary"
          icon={Reply}
          label="Reply"
          onPress={() => openExternalLink(buildReplyUrl(contactMessage))}
        />
        <ActionButton
          isCompact
          isWrite
          variant="outline"
          disabled={isPending}
          onPress={() => runAction(() => setContactMessageStatus(id, nextStatus))}
          {...statusButtonProps}
        />
      </View>
    </Card>
  );
}
