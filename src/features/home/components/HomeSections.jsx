import { ScrollView, View } from "react-native";
import { NewsRow } from "@features/article";
import { LiveMatchTile } from "@features/esport";
import { CompactTopicRow } from "@features/forum";
import { FeaturedPicture } from "@features/gallery";
import { TournamentTile } from "@features/tournament";
import { ListRow, RowCard, SectionHeader, Typography } from "@shared/components";
import { formatCount } from "@shared/format";
import { openScreen, openTab } from "@shared/navigation";
import { StarterLinks } from "./StarterLinks";
import { WelcomeCard } from "./WelcomeCard";

// Fewer sections do not fill the screen.
const MIN_SECTION_COUNT = 3;

function Carousel({ children }) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

function Column({ children }) {
  return <View className="gap-3">{children}</View>;
}

function AnniversaryRow({ topic }) {
  return (
    <ListRow
      hasChevron
      leading={
        <Typography variant="headline" tone="gold">
          {topic.year}
        </Typography>
      }
      label={topic.title}
      description={formatCount(topic.replyCount, "reply", "replies")}
      onPress={() => openScreen("Thread", { topicId: topic.id, postNumber: 1 })}
    />
  );
}

/** By the HomeFeed property that holds the section's items, in display order. */
const SECTIONS = {
  liveMatches: {
    header: {
      title: "Live matches",
      linkLabel: "See all",
      onLinkPress: () => openScreen("EsportHub"),
    },
    Container: Carousel,
    renderItem: (match) => <LiveMatchTile key={match.id} match={match} />,
  },
  topNews: {
    header: {
      title: "Top news",
      linkLabel: "See all",
      onLinkPress: () => openScreen("ArticleList", { kind: "news" }),
    },
    Container: Column,
    renderItem: (article) => <NewsRow key={article.id} article={article} />,
  },
  activeTopics: {
    header: { title: "Active topics", linkLabel: "Forum", onLinkPress: () => openTab("ForumTab") },
    Container: RowCard,
    renderItem: (topic) => <CompactTopicRow key={topic.id} topic={topic} />,
  },
  upcomingTournaments: {
    header: {
      title: "Upcoming tournaments",
      linkLabel: "See all",
      onLinkPress: () => openScreen("TournamentList"),
    },
    Container: Carousel,
    renderItem: (tournament) => <TournamentTile key={tournament.id} tournament={tournament} />,
  },
  anniversaryTopics: {
    header: { title: "On this day" },
    Container: RowCard,
    renderItem: (topic) => <AnniversaryRow key={topic.id} topic={topic} />,
  },
};

export function HomeSections({ feed }) {
  const filledSections = Object.entries(SECTIONS).filter(([name]) => feed[name].length > 0);
  return (
    <View className="gap-1.5">
      {feed.pictureOfDay && <FeaturedPicture picture={feed.pictureOfDay} />}
      {!feed.pictureOfDay && filledSections.length === 0 && <WelcomeCard />}
      {filledSections.map(([name, { header, Container, renderItem }]) => (
        <View key={name}>
          <SectionHeader {...header} />
          <Container>{feed[name].map(renderItem)}</Container>
        </View>
      ))}
      {filledSections.length < MIN_SECTION_COUNT && <StarterLinks />}
    </View>
  );
}
