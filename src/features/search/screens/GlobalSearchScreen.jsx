import { EmptyPlaceholder, Screen, ScreenHeader } from "@shared/components";

export function GlobalSearchScreen() {
  return (
    <Screen glow="blue" header={<ScreenHeader title="Search" leading="none" />}>
      <EmptyPlaceholder title="No recent searches" />
    </Screen>
  );
}
