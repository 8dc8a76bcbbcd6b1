import { View } from "react-native";
import {
  Card,
  Nickname,
  SectionHeader,
  TeamBadge,
  Typography,
  UserAvatar,
} from "@shared/components";
import { formatMonth, formatNumber } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { MedalIcon } from "./MedalIcon";
import { ProfileActions } from "./ProfileActions";
import { SharedHistoryLink } from "./SharedHistoryLink";
/** @import * as Api from "@shared/http/schema" */

const STATISTICS = [
  { fieldName: "postCount", label: "Posts" },
  { fieldName: "points", label: "Points" },
  { fieldName: "friendCount", label: "Friends" },
  { fieldName: "lobbyCount", label: "5v5" },
  { fieldName: "beerCount", label: "Beers", tone: "gold" },
];

/** @param {{ profile: Api.Profile }} props */
export function ProfileSummary({ profile }) {
  return (
    <View className="gap-3 px-4 pb-2 pt-[68px]">
      <Identity profile={profile} />
      {Boolean(profile.bio) && <Typography tone="textSecondary">{profile.bio}</Typography>}
      <ProfileActions profile={profile} />
      <View>
        <Statistics profile={profile} />
        <SharedHistoryLink user={profile.user} />
        {profile.medals.length > 0 && <MedalGrid profile={profile} />}
      </View>
    </View>
  );
}

function Identity({ profile: { user, isModerator, joinedAt } }) {
  return (
    <View className={`gap-x-4 ${useIsLargeText() ? "items-start" : "flex-row items-end"}`}>
      <View className={`rounded-full p-[3px] ${user.goldNick ? "bg-gold" : "bg-borderStrong"}`}>
        <UserAvatar user={user} size={88} />
      </View>
      <View className="max-w-full shrink">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Nickname role="heading" user={user} variant="display" className="max-w-full" />
          {user.team && <TeamBadge team={user.team} />}
        </View>
        <Typography variant="footnote" tone="textSecondary">
          {isModerator ? "Moderator · joined" : "Member since"} {formatMonth(joinedAt)}
        </Typography>
      </View>
    </View>
  );
}

function Statistics({ profile }) {
  const columnWidth = useIsLargeText() ? "w-1/2" : "grow";
  return (
    <Card className="flex-row flex-wrap py-2">
      {STATISTICS.map(({ fieldName, label, tone }) => (
        <View key={fieldName} accessible className={`items-center py-0.5 ${columnWidth}`}>
          <Typography variant="headline" tone={tone}>
            {formatNumber(profile[fieldName])}
          </Typography>
          <Typography variant="metadata" tone="textMuted">
            {label}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

function MedalGrid({ profile: { user, medals, medalCount } }) {
  const columnWidth = useIsLargeText() ? "w-1/2" : "w-1/4";
  return (
    <>
      <SectionHeader
        title="Medals"
        linkLabel={`All ${medalCount}`}
        className="mt-1"
        onLinkPress={() => openScreen("UserMedals", { userId: user.id })}
      />
      <View className="flex-row flex-wrap gap-y-2">
        {medals.map((medal) => (
          <View key={medal.id} accessible className={`items-center px-0.5 ${columnWidth}`}>
            <MedalIcon uri={medal.iconUrl} size={52} />
            <Typography variant="label" numberOfLines={2} className="mt-1 text-center">
              {medal.name}
            </Typography>
            <Typography variant="metadata" tone="textMuted">
              {new Date(medal.awardedAt).getUTCFullYear()}
            </Typography>
          </View>
        ))}
      </View>
    </>
  );
}
