import Coins from "lucide-react-native/icons/coins";
import Gavel from "lucide-react-native/icons/gavel";
import Medal from "lucide-react-native/icons/medal";
import Share from "lucide-react-native/icons/share";
import { useBlockAction } from "@features/friend";
import { ActionMenu } from "@shared/components";
import { useShareLink } from "@shared/links";
import { buildReportAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { useIsOwnProfile } from "../hooks/useProfileQueries";

export function ProfileMenu({ user }) {
  const shareLink = useShareLink();
  const blockAction = useBlockAction(user);
  const isModerator = useIsModerator();
  const isOwnProfile = useIsOwnProfile(user.id);
  const userParams = { userId: user.id, username: user.username };

  const actions = [
    {
      icon: Share,
      label: "Share profile",
      onPress: () => shareLink({ title: user.username, path: `users/${user.id}` }),
    },
    isModerator && {
      icon: Medal,
      label: "Award a medal",
      isWrite: true,
      onPress: () => openScreen("MedalAward", userParams),
    },
    isModerator && {
      icon: Coins,
      label: "Award points",
      isWrite: true,
      onPress: () => openScreen("PointGrant", userParams),
    },
    isModerator &&
      !isOwnProfile && {
        icon: Gavel,
        label: "Ban member",
        tone: "danger",
        isWrite: true,
        onPress: () => openScreen("BanEditor", userParams),
      },
    !isOwnProfile && blockAction,
    !isOwnProfile && buildReportAction("user", user.id),
  ];
  return (
    <ActionMenu label="Profile options" surface="artwork" title={user.username} actions={actions} />
  );
}
