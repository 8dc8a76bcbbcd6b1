import ChartLine from "lucide-react-native/icons/chart-line";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import ShieldOff from "lucide-react-native/icons/shield-off";
import { ActionMenu } from "@shared/components";
import { useShareLink } from "@shared/links";
import { buildReportAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useRosterAction } from "../hooks/useClanMutations";
import { disbandClan, leaveClan } from "../services/clanRequests";

export function ClanMenu({ clan: { id: teamId, team, ownRole } }) {
  const shareLink = useShareLink();
  const { runAction } = useRosterAction();
  const isCaptain = ownRole === "captain";
  const confirmLeave = () =>
    runAction(() => leaveClan(teamId), {
      title: `Leave ${team.name}?`,
      message: "You lose access to the team forum, and need a new invitation to come back.",
      confirmLabel: "Leave",
    });
  const confirmDisband = () =>
    runAction(() => disbandClan(teamId), {
      title: `Disband ${team.name}?`,
      message:
        "Everyone leaves the roster and the team forum closes. Past results stay. This can’t be undone.",
      confirmLabel: "Disband",
    });
  const actions = [
    isCaptain && {
      icon: Pencil,
      label: "Edit clan",
      isWrite: true,
      onPress: () => openScreen("ClanEditor", { teamId }),
    },
    {
      icon: ChartLine,
      label: "Statistics and lineup history",
      onPress: () => openScreen("Team", { teamId }),
    },
    {
      icon: Share,
      label: "Share",
      onPress: () => shareLink({ title: team.name, path: `clans/${teamId}` }),
    },
    isCaptain && {
      icon: ShieldOff,
      label: "Disband clan",
      tone: "danger",
      isWrite: true,
      onPress: confirmDisband,
    },
    ownRole &&
      !isCaptain && {
        icon: LogOut,
        label: "Leave clan",
        tone: "danger",
        isWrite: true,
        onPress: confirmLeave,
      },
    !isCaptain && buildReportAction("team", teamId),
  ];
  return <ActionMenu label="Clan options" title={team.name} actions={actions} />;
}
