import MapIcon from "lucide-react-native/icons/map";
import { View } from "react-native";
import { Card, EmptyPlaceholder, Typography } from "@shared/components";
import { useNow } from "@shared/hooks";
import { isMatchOver } from "../services/matchState";
import { isPickOpen } from "../services/picks";
import { LockedPickCard } from "./LockedPickCard";
import { MapScoreCard } from "./MapScoreCard";
import { PickForm } from "./PickForm";

const CLOCK_INTERVAL_MS = 5000;

export function MatchMapsTab({ match }) {
  const isOpen = isPickOpen(match, useNow(CLOCK_INTERVAL_MS));
  return (
    <>
      {isOpen && (
        <Card>
          <PickForm match={match} />
        </Card>
      )}
      {match.maps.length > 0 && <SideLegend />}
      {match.maps.map((map, index) => (
        <MapScoreCard key={index} match={match} index={index} />
      ))}
      {!isOpen && !match.isClanMatch && <LockedPickCard match={match} />}
      {match.maps.length === 0 && (
        <EmptyPlaceholder
          isCompact
          icon={MapIcon}
          title={isMatchOver(match) ? "No maps were played" : "Maps to be announced"}
        />
      )}
    </>
  );
}

function SideLegend() {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Typography variant="metadata" tone="textMuted" className="shrink grow">
        Rounds won in each half
      </Typography>
      <LegendItem label="CT side" className="bg-sideCt" />
      <LegendItem label="T side" className="bg-sideT" />
    </View>
  );
}

function LegendItem({ label, className }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`size-2 rounded-full ${className}`} />
      <Typography variant="metadata" tone="textSecondary">
        {label}
      </Typography>
    </View>
  );
}
