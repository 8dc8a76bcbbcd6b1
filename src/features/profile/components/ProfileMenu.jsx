import Coins from "lucide-react-native/icons/coins";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import Gavel from "lucide-react-native/icons/gavel";
import Medal from "lucide-react-native/icons/medal";
import Share from "lucide-react-native/icons/share";
import { useBlockAction } from "@features/friend";
import { ActionSheet, IconButton } from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { useShareLink } from "@shared/links";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { useIsOwnProfile } from "../hooks/useProfileQueries";

export function ProfileMenu({ user }) {
  const sheet = useDisclosure();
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
    !isOwnProfile && {
      icon: Flag,
      label: "Report",
      tone: "danger",
      isWrite: true,
      onPress: () => openScreen("Report", { targetType: "user", targetId: user.id }),
    },
  ];
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Profile actions"
        surface="artwork"
        onPress={sheet.onOpen}
      />
      <ActionSheet {...sheet} title={user.username} actions={actions} />
    </>
  );
}
