import { useStaffAddAction } from "../session";
import { IconButton } from "./IconButton";
import { PaginatedList } from "./PaginatedList";
import { QueryBoundary } from "./QueryBoundary";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";
import { Skeleton, SkeletonBlock } from "./Skeleton";

/**
 * A screen of one list that moderators fill. They get the action `addLabel` in the header and in the
 * empty state. `skeletonClassName` sets the height of a loading row. Other props go to PaginatedList.
 */
export function StaffListScreen({
  title,
  glow,
  backdrop,
  query,
  emptyState,
  skeletonClassName,
  addLabel,
  onAdd,
  ...listProps
}) {
  const addAction = useStaffAddAction(addLabel, onAdd);
  const skeleton = (
    <Skeleton className="gap-3 px-4 pt-1">
      {[0, 1, 2, 3].map((index) => (
        <SkeletonBlock key={index} className={`rounded-card ${skeletonClassName}`} />
      ))}
    </Skeleton>
  );
  return (
    <Screen
      glow={glow}
      backdrop={backdrop}
      header={
        <ScreenHeader title={title}>{addAction && <IconButton {...addAction} />}</ScreenHeader>
      }
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        <PaginatedList
          query={query}
          emptyState={{ ...emptyState, action: addAction }}
          {...listProps}
        />
      </QueryBoundary>
    </Screen>
  );
}
