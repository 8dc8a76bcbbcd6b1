import { differenceInYears } from "date-fns/differenceInYears";
import { parseISO } from "date-fns/parseISO";
import FilePlay from "lucide-react-native/icons/file-play";
import Handshake from "lucide-react-native/icons/handshake";
import MessageSquare from "lucide-react-native/icons/message-square";
import Shield from "lucide-react-native/icons/shield";
import { View } from "react-native";
import { StatisticTiles } from "@features/esport";
import { EmptyPlaceholder, SectionHeader } from "@shared/components";
import { formatCount, formatDate, formatMonth } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { EventCard } from "./EventCard";
/** @import * as Api from "@shared/http/schema" */

const hasMatches = (record) => record.teammateCount + record.opponentCount > 0;

/** Returns the props of an EventCard for each part that exists. */
function describeMilestones({ firstTopic, teamPeriods, demoCount }) {
  return [
    firstTopic && {
      icon: MessageSquare,
      title: "The first topic you both posted in",
      detail: firstTopic.title,
      date: formatDate(firstTopic.postedAt),
      onPress: () => openScreen("Post", { postId: firstTopic.postId }),
    },
    ...teamPeriods.map(describeTeamPeriod),
    demoCount > 0 && { icon: FilePlay, title: `Together in ${formatCount(demoCount, "demo")}` },
  ].filter(Boolean);
}

/** @param {Api.SharedTeamPeriod} period */
function describeTeamPeriod({ teamId, name, logoUrl, fromDate, toDate }) {
  const yearCount = differenceInYears(toDate ? parseISO(toDate) : new Date(), parseISO(fromDate));
  return {
    icon: Shield,
    imageUrl: logoUrl,
    isHighlight: true,
    title: `${yearCount > 0 ? formatCount(yearCount, "year") : "Teammates"} in ${name}`,
    date: toDate
      ? `${formatMonth(fromDate)} – ${formatMonth(toDate)}`
      : `Since ${formatMonth(fromDate)}`,
    onPress: () => openScreen("Team", { teamId }),
  };
}

/** @param {{ history: Api.SharedHistory }} props */
export function SharedHistorySummary({ history }) {
  const { teamMatches, lobbyMatches, photoCount } = history;
  const milestones = describeMilestones(history);
  if (milestones.length + photoCount === 0 && ![teamMatches, lobbyMatches].some(hasMatches)) {
    return (
      <EmptyPlaceholder
        isCompact
        icon={Handshake}
        title="Your paths haven’t crossed yet"
        message="Topics, teams, matches and photos that you share will appear here."
      />
    );
  }
  return (
    <View className="gap-2 px-4">
      {milestones.map((milestone, index) => (
        <EventCard key={index} {...milestone} />
      ))}
      {hasMatches(teamMatches) && <MatchRecord title="Team matches" record={teamMatches} />}
      {hasMatches(lobbyMatches) && <MatchRecord title="5v5 games" record={lobbyMatches} />}
      {photoCount > 0 && <SectionHeader title={`${formatCount(photoCount, "photo")} together`} />}
    </View>
  );
}

function MatchRecord({ title, record: { teammateCount, opponentCount, winCount, lossCount } }) {
  const statistics = [
    ["Side by side", teammateCount],
    ["As rivals", opponentCount],
    opponentCount > 0 && ["Won–lost", `${winCount}–${lossCount}`],
  ].filter(Boolean);
  return (
    <View>
      <SectionHeader title={title} />
      <StatisticTiles statistics={statistics} />
    </View>
  );
}
