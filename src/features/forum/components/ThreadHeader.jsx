import MessagesSquare from "lucide-react-native/icons/messages-square";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { ActionMenu, ScreenHeader } from "@shared/components";
import { formatCount, formatDate, joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { useShareLink } from "@shared/links";
import { buildReportAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useCurrentUser, useIsModerator } from "@shared/session";
import { useFollowAction } from "../hooks/useFollowAction";
import { invalidateTopic } from "../services/forumCache";
import { FollowButton } from "./FollowButton";

export function ThreadHeader({ topic }) {
  const shareLink = useShareLink();
  const userId = useCurrentUser()?.id;
  const isModerator = useIsModerator();
  const followAction = useFollowAction(topic);
  // With large text the title needs the width of the follow button.
  const isLargeText = useIsLargeText();

  const actions = [
    isLargeText && followAction,
    {
      icon: Share,
      label: "Share topic",
      onPress: () => shareLink({ title: topic.title, path: `topics/${topic.id}` }),
    },
    { icon: RotateCw, label: "Check for new posts", onPress: () => invalidateTopic(topic.id) },
    {
      icon: MessagesSquare,
      label: `Go to ${topic.sectionTitle}`,
      onPress: () => openScreen("TopicList", { sectionId: topic.sectionId }),
    },
    isModerator && {
      icon: ShieldCheck,
      label: "Rename, move, pin or lock",
      onPress: () => openScreen("TopicSettings", { topicId: topic.id }),
    },
    topic.author.id !== userId && buildReportAction("topic", topic.id, "Report topic"),
  ];
  return (
    <ScreenHeader
      title={topic.title}
      subtitle={joinDetails(topic.sectionTitle, formatCount(topic.postCount, "post"))}
    >
      {!isLargeText && <FollowButton topic={topic} />}
      <ActionMenu
        label="Topic options"
        title={topic.title}
        subtitle={joinDetails(`Started by ${topic.author.username}`, formatDate(topic.createdAt))}
        actions={actions}
      />
    </ScreenHeader>
  );
}
