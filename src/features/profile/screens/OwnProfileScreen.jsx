import { Screen, ScreenHeader, SignInPlaceholder } from "@shared/components";
import { useCurrentUser } from "@shared/session";
import { ProfileView } from "../components/ProfileView";

export function OwnProfileScreen() {
  const user = useCurrentUser();
  if (user) {
    return <ProfileView key={user.id} isTabRoot userId={user.id} />;
  }
  return (
    <Screen glow="gold" header={<ScreenHeader title="Profile" leading="none" />}>
      <SignInPlaceholder title="Your profile is waiting" message="Your old password still works." />
    </Screen>
  );
}
