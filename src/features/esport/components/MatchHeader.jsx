import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Pencil from "lucide-react-native/icons/pencil";
import Radio from "lucide-react-native/icons/radio";
import Share from "lucide-react-native/icons/share";
import { ActionSheet, IconButton, ScreenHeader, StaffButton } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useDisclosure } from "@shared/hooks";
import { useShareLink } from "@shared/links";
import { openScreen } from "@shared/navigation";

export function MatchHeader({ match }) {
  const shareLink = useShareLink();
  const editSheet = useDisclosure();
  const params = { matchId: match.id };
  const editActions = [
    { icon: Radio, label: "Live score", onPress: () => openScreen("LiveScore", params) },
    {
      icon: ClipboardList,
      label: "Status, maps and scores",
      onPress: () => openScreen("ResultEditor", params),
    },
    {
      icon: Pencil,
      label: "Teams, time and format",
      onPress: () => openScreen("MatchEditor", params),
    },
  ];
  return (
    <ScreenHeader
      title={match.tournament?.name ?? (match.isClanMatch ? "Clan match" : "Match")}
      subtitle={joinDetails(match.stage, `Best of ${match.bestOf}`)}
    >
      <StaffButton icon={Pencil} label="Edit match" onPress={editSheet.onOpen} />
      <IconButton
        icon={Share}
        label="Share match"
        onPress={() =>
          shareLink({
            title: `${match.teamA.name} vs ${match.teamB.name}`,
            path: `matches/${match.id}`,
          })
        }
      />
      <ActionSheet {...editSheet} title="Edit match" actions={editActions} />
    </ScreenHeader>
  );
}
