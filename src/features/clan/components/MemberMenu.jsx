import Crown from "lucide-react-native/icons/crown";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { ActionMenu } from "@shared/components";
import { useRosterAction } from "../hooks/useClanMutations";
import { removeMember, transferCaptaincy } from "../services/clanRequests";

export function MemberMenu({ member }) {
  const { nickname, user } = member.player;
  const { runAction } = useRosterAction();
  const confirmTransfer = () =>
    runAction(() => transferCaptaincy(member), {
      title: `Make ${nickname} captain?`,
      message: "You stay as a player, and can no longer manage the clan.",
      confirmLabel: "Hand over",
    });
  const confirmRemoval = () =>
    runAction(() => removeMember(member), {
      title: `Remove ${nickname}?`,
      message: "They leave the roster and lose access to the team forum.",
      confirmLabel: "Remove",
    });
  const actions = [
    user && { icon: Crown, label: "Make captain", isWrite: true, onPress: confirmTransfer },
    {
      icon: UserRoundMinus,
      label: "Remove from clan",
      tone: "danger",
      isWrite: true,
      onPress: confirmRemoval,
    },
  ];
  return (
    <ActionMenu
      label={`Manage ${nickname}`}
      size={20}
      tone="textMuted"
      title={nickname}
      actions={actions}
    />
  );
}
