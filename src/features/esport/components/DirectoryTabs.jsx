import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { PaginatedList, QueryBoundary, SearchField } from "@shared/components";
import { joinDetails } from "@shared/format";
import { useSearchQuery } from "@shared/hooks";
import { useRecordSearch } from "../hooks/useEsportQueries";
import { PlayerRow, TeamRow } from "./RecordRows";
import { TeamCrest } from "./TeamCrest";
import { TournamentCard } from "./TournamentCard";

/** @param {{ collectionName: "teams" | "players" | "tournaments" }} props */
function SearchableList({ collectionName, renderRecord }) {
  const [searchText, setSearchText] = useState("");
  const searchQuery = useSearchQuery(searchText);
  const recordsQuery = useRecordSearch(`/${collectionName}`, searchQuery);
  const emptyState = searchQuery
    ? {
        icon: Search,
        title: `No ${collectionName} found`,
        message: "Check the spelling or try a shorter name.",
      }
    : { title: `No ${collectionName} yet`, message: "They appear here once the editors add them." };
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
          renderItem={({ item }) => renderRecord(item)}
        />
      </QueryBoundary>
    </>
  );
}

export function TeamsTab() {
  return (
    <SearchableList
      collectionName="teams"
      renderRecord={(team) => (
        <TeamRow team={team} description={joinDetails(team.tag, team.game)} />
      )}
    />
  );
}

export function PlayersTab() {
  return (
    <SearchableList
      collectionName="players"
      renderRecord={(player) => (
        <PlayerRow
          player={player}
          description={joinDetails(player.team?.name ?? "No team", player.country)}
          trailing={player.team && <TeamCrest team={player.team} />}
        />
      )}
    />
  );
}

export function TournamentsTab() {
  return (
    <SearchableList
      collectionName="tournaments"
      renderRecord={(tournament) => <TournamentCard tournament={tournament} />}
    />
  );
}
