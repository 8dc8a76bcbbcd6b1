import ListOrdered from "lucide-react-native/icons/list-ordered";
import Network from "lucide-react-native/icons/network";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Swords from "lucide-react-native/icons/swords";
import { useEsportAction } from "@features/esport";
import { ActionMenu } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { startTournament } from "../services/tournamentRequests";

export function TournamentMenu({
  tournament: { id: tournamentId, name, status, rules, teamCount },
}) {
  const { runAction } = useEsportAction();
  const isUpcoming = status === "upcoming";
  const isStartable = isUpcoming && teamCount >= 2;
  const confirmStart = () =>
    runAction(() => startTournament(tournamentId), {
      title: `Start with ${teamCount} teams?`,
      message: "Sign-up closes, and the teams, seeds and rules can’t be changed afterwards.",
      confirmLabel: "Start",
      isDestructive: false,
    });
  const actions = [
    {
      icon: Pencil,
      label: "Edit details",
      isWrite: true,
      onPress: () => openScreen("TournamentEditor", { tournamentId }),
    },
    !rules && {
      icon: Swords,
      label: "Add a match",
      isWrite: true,
      onPress: () => openScreen("MatchEditor", { tournament: { id: tournamentId, name } }),
    },
    isUpcoming && {
      icon: Network,
      label: rules ? "Edit rules" : "Open sign-up",
      isWrite: true,
      onPress: () => openScreen("TournamentRules", { tournamentId }),
    },
    isStartable && {
      icon: ListOrdered,
      label: "Seed the teams",
      isWrite: true,
      onPress: () => openScreen("TournamentSeeds", { tournamentId }),
    },
    isStartable && {
      icon: Play,
      label: "Start tournament",
      tone: "textAccent",
      isWrite: true,
      onPress: confirmStart,
    },
  ];
  return <ActionMenu icon={Pencil} label="Manage tournament" title={name} actions={actions} />;
}
