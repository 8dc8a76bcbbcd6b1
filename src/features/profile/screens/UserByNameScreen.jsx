import { QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { ProfileSkeleton } from "../components/ProfileSkeleton";
import { ProfileView } from "../components/ProfileView";
import { useUserByName } from "../hooks/useProfileQueries";

export function UserByNameScreen({ route }) {
  const username = route.params?.username ?? "";
  const userQuery = useUserByName(username);
  if (userQuery.data) {
    return <ProfileView key={userQuery.data.id} userId={userQuery.data.id} />;
  }
  return (
    <Screen glow="blue" header={<ScreenHeader isCompact title={username} />}>
      <QueryBoundary query={userQuery} skeleton={<ProfileSkeleton />} />
    </Screen>
  );
}
