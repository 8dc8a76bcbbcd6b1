import Search from "lucide-react-native/icons/search";
import Shield from "lucide-react-native/icons/shield";
import Trophy from "lucide-react-native/icons/trophy";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { PaginatedList, QueryBoundary, SearchField } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useSearchQuery } from "@shared/hooks";
import { useRecordSearch } from "../hooks/useEsportQueries";
import { describePlayer } from "../services/recordText";
import { PlayerRow, TeamRow } from "./RecordRows";
import { TeamCrest } from "./TeamCrest";
import { TournamentCard } from "./TournamentCard";

/** @param {{ collectionName: "teams" | "players" | "tournaments" }} props */
function SearchableList({ collectionName, icon, renderRecord, selectedId, addAction, onOpen }) {
  const [searchText, setSearchText] = useState("");
  const searchQuery = useSearchQuery(searchText);
  const recordsQuery = useRecordSearch(`/${collectionName}`, searchQuery);
  const emptyState = searchQuery
    ? {
        icon: Search,
        title: `No ${collectionName} found`,
        message: "Check the spelling or try a shorter name.",
      }
    : {
        icon,
        title: `No ${collectionName} yet`,
        message: "They appear here once the editors add them.",
        action: addAction,
      };
  return (
    <>
      <SearchField
        className="mx-4 mb-2 mt-3"
        placeholder={`Search ${collectionName}`}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryBoundary query={recordsQuery}>
        <PaginatedList
          query={recordsQuery}
          emptyState={emptyState}
          renderItem={({ item }) =>
            renderRecord(item, {
              isSelected: item.id === selectedId,
              onPress: () => onOpen(item.id),
            })
          }
        />
      </QueryBoundary>
    </>
  );
}

export function TeamsTab(listProps) {
  return (
    <SearchableList
      collectionName="teams"
      icon={Shield}
      renderRecord={(team, rowProps) => (
        <TeamRow team={team} description={joinDetails(team.tag, team.game)} {...rowProps} />
      )}
      {...listProps}
    />
  );
}

export function PlayersTab(listProps) {
  return (
    <SearchableList
      collectionName="players"
      icon={UserRound}
      renderRecord={(player, rowProps) => (
        <PlayerRow
          player={player}
          description={describePlayer(player)}
          trailing={player.team && <TeamCrest team={player.team} />}
          {...rowProps}
        />
      )}
      {...listProps}
    />
  );
}

export function TournamentsTab(listProps) {
  return (
    <SearchableList
      collectionName="tournaments"
      icon={Trophy}
      renderRecord={(tournament, cardProps) => (
        <TournamentCard tournament={tournament} {...cardProps} />
      )}
      {...listProps}
    />
  );
}
