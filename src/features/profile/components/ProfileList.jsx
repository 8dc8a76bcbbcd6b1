import { HeadedList, ListSkeleton, SegmentTabs, useRefreshControl } from "@shared/components";
import { useRouteTabs } from "@shared/hooks";
import { useUserList } from "../hooks/useProfileQueries";
import { invalidateProfileQueries } from "../services/profileCache";
import { ProfileSummary } from "./ProfileSummary";
import { PROFILE_TABS } from "./profileTabs";

/** One list holds the summary and the rows of every tab, so that changing tabs keeps the scroll position. */
export function ProfileList({ profile, onScroll }) {
  const { selectedTab, tabProps } = useRouteTabs(PROFILE_TABS);
  const { Panel, listName, Row, columnCount = 1, emptyState } = selectedTab;
  const rowsQuery = useUserList(profile.user.id, listName);
  const refreshControl = useRefreshControl(invalidateProfileQueries);

  const header = (
    <>
      <ProfileSummary profile={profile} />
      <SegmentTabs {...tabProps} />
      {Panel && <Panel user={profile.user} />}
    </>
  );
  return (
    <HeadedList
      query={rowsQuery}
      header={header}
      skeleton={<ListSkeleton rowCount={4} />}
      emptyState={emptyState && { isCompact: true, ...emptyState }}
      refreshControl={refreshControl}
      numColumns={columnCount}
      getItemType={() => selectedTab.value}
      renderItem={({ item }) => <Row item={item} />}
      onScroll={onScroll}
    />
  );
}
