import Network from "lucide-react-native/icons/network";
import { useState } from "react";
import { View } from "react-native";
import { invalidateEsportQueries } from "@features/esport";
import {
  ChipGroup,
  EmptyPlaceholder,
  QueryBoundary,
  RefreshablePage,
  SelectChip,
  Typography,
} from "@shared/components";
import { useBracket } from "../hooks/useTournamentQueries";
import { buildBracketPages, findCurrentPage } from "../services/bracketPages";
import { BracketRounds } from "./BracketRounds";
import { BracketTree } from "./BracketTree";
import { StandingsTable } from "./StandingsTable";
import { TrophyCard } from "./TrophyCard";

export function BracketTab({ tournament, header }) {
  const bracketQuery = useBracket(tournament.id);
  return (
    <RefreshablePage header={header} onRefresh={invalidateEsportQueries}>
      <QueryBoundary query={bracketQuery}>
        {(bracket) =>
          bracket.nodes.length > 0 ? (
            <BracketPages tournament={tournament} bracket={bracket} />
          ) : (
            <EmptyPlaceholder
              isCompact
              icon={Network}
              title="No bracket yet"
              message="It appears once two teams have signed up."
            />
          )
        }
      </QueryBoundary>
    </RefreshablePage>
  );
}

function BracketPages({ tournament: { status, rules }, bracket }) {
  const [selectedLabel, setSelectedLabel] = useState();
  const pages = buildBracketPages(bracket, rules.format);
  const page = pages.find(({ label }) => label === selectedLabel) ?? findCurrentPage(pages);
  const champion = bracket.championSeed && bracket.teams[bracket.championSeed - 1];
  const isLeague = rules.format === "round_robin";
  const selectorProps = {
    options: pages.map(({ label }) => ({ value: label, label })),
    value: page.label,
    onChange: setSelectedLabel,
  };
  const Layout = page.isTree ? BracketTree : BracketRounds;
  return (
    <>
      {status === "upcoming" && (
        <Typography variant="footnote" tone="textMuted">
          Pairings can change until the tournament starts.
        </Typography>
      )}
      {isLeague && (
        <>
          {champion && (
            <TrophyCard heading="Champion" title={champion.name} caption="Top of the table" />
          )}
          <StandingsTable
            standings={bracket.standings.map((standing) => ({
              ...standing,
              team: bracket.teams[standing.seed - 1],
            }))}
          />
          <View className="flex-row">
            <SelectChip title="Round" {...selectorProps} />
          </View>
        </>
      )}
      {!isLeague && pages.length > 1 && (
        <View className="-mx-4">
          <ChipGroup {...selectorProps} />
        </View>
      )}
      <Layout nodes={page.nodes} champion={champion} />
    </>
  );
}
