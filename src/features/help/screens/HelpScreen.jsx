import Inbox from "lucide-react-native/icons/inbox";
import Mail from "lucide-react-native/icons/mail";
import Plus from "lucide-react-native/icons/plus";
import { ScrollView, View } from "react-native";
import {
  ActionButton,
  Card,
  Glow,
  IconButton,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  StaffButton,
  Typography,
  useRefreshControl,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useResourceList } from "@shared/query";
import { useIsModerator } from "@shared/session";
import { glowColors } from "@shared/theme/tokens";
import { FaqList } from "../components/FaqList";
import { FAQS } from "../services/helpResources";

export function HelpScreen() {
  const faqsQuery = useResourceList(FAQS);
  const isModerator = useIsModerator();

  const header = (
    <ScreenHeader title="Help">
      {isModerator && (
        <>
          <IconButton
            icon={Inbox}
            label="Contact inbox"
            onPress={() => openScreen("ContactInbox")}
          />
          <StaffButton icon={Plus} label="New question" onPress={() => openScreen("FaqEditor")} />
        </>
      )}
    </ScreenHeader>
  );
  return (
    <Screen glow="blue" header={header}>
      <ScrollView refreshControl={useRefreshControl(faqsQuery.refetch)}>
        <View className="px-4 pb-6 pt-1.5">
          <ContactCard />
          <SectionHeader title="Common questions" className="mt-3" />
          <QueryBoundary query={faqsQuery} skeleton={<FaqSkeleton />}>
            <FaqList query={faqsQuery} />
          </QueryBoundary>
        </View>
      </ScrollView>
    </Screen>
  );
}

function ContactCard() {
  return (
    <Card className="items-start gap-1 px-4 pb-2.5 pt-4">
      <Glow color={glowColors.green} x="100%" y="0%" radius={220} opacity={0.42} />
      <Typography role="heading" variant="headline">
        Stuck? Ask a moderator
      </Typography>
      <Typography variant="footnote" tone="textSecondary">
        We answer by email. No account needed.
      </Typography>
      <ActionButton
        isCompact
        icon={Mail}
        label="Contact us"
        className="mt-1"
        onPress={() => openScreen("Contact")}
      />
    </Card>
  );
}

function FaqSkeleton() {
  return (
    <Skeleton className="gap-px overflow-hidden rounded-card">
      {Array.from({ length: 7 }, (_, index) => (
        <SkeletonBlock key={index} className="h-[52px]" />
      ))}
    </Skeleton>
  );
}
