import { useState } from "react";
import {
  EmptyPlaceholder,
  ListSkeleton,
  PaginatedList,
  QueryBoundary,
  SegmentTabs,
  useRefreshControl,
} from "@shared/components";
import { useUserList } from "../hooks/useProfileQueries";
import { refreshProfiles } from "../services/profileCache";
import { ProfileSummary } from "./ProfileSummary";
import { PROFILE_TABS } from "./profileTabs";

/** One list holds the summary and the rows of every tab, so that changing tabs keeps the scroll position. */
export function ProfileList({ profile, onScroll }) {
  const { user } = profile;
  const [tabValue, setTabValue] = useState(PROFILE_TABS[0].value);
  const {
    Panel,
    listName,
    Row,
    columnCount = 1,
    emptyState,
  } = PROFILE_TABS.find((tab) => tab.value === tabValue);
  const rowsQuery = useUserList(user.id, listName);
  const refreshControl = useRefreshControl(refreshProfiles);

  const header = (
    <>
      <ProfileSummary profile={profile} />
      <SegmentTabs options={PROFILE_TABS} value={tabValue} onChange={setTabValue} />
      {Panel && <Panel user={user} />}
    </>
  );
  const placeholder = listName && (
    <QueryBoundary query={rowsQuery} skeleton={<ListSkeleton rowCount={4} />}>
      <EmptyPlaceholder isCompact {...emptyState} />
    </QueryBoundary>
  );
  return (
    <PaginatedList
      query={rowsQuery}
      refreshControl={refreshControl}
      numColumns={columnCount}
      getItemType={() => tabValue}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      renderItem={({ item }) => <Row item={item} />}
      onScroll={onScroll}
    />
  );
}
