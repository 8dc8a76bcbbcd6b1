import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Pencil from "lucide-react-native/icons/pencil";
import Radio from "lucide-react-native/icons/radio";
import Share from "lucide-react-native/icons/share";
import { ActionMenu, IconButton, ScreenHeader } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useShareLink } from "@shared/links";
import { openScreen } from "@shared/navigation";
import { useIsModerator } from "@shared/session";
import { formatPairing } from "../services/matchText";

export function MatchHeader({ match }) {
  const shareLink = useShareLink();
  const isModerator = useIsModerator();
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
      {isModerator && (
        <ActionMenu
          isWrite
          icon={Pencil}
          label="Edit match"
          title="Edit match"
          actions={editActions}
        />
      )}
      <IconButton
        icon={Share}
        label="Share match"
        onPress={() =>
          shareLink({
            title: formatPairing(match),
            path: `matches/${match.id}`,
          })
        }
      />
    </ScreenHeader>
  );
}
