import { useSignOut } from "@features/auth";
import { EmptyPlaceholder, Screen, ScreenHeader, SignInPlaceholder } from "@shared/components";
import { useCurrentUser } from "@shared/session";

export function OwnProfileScreen() {
  const user = useCurrentUser();
  const { mutate: signOut } = useSignOut();
  return (
    <Screen glow="gold" header={<ScreenHeader title="Profile" leading="none" />}>
      {user ? (
        <EmptyPlaceholder title={user.username} action={{ label: "Sign out", onPress: signOut }} />
      ) : (
        <SignInPlaceholder
          title="Your profile is waiting"
          message="Your old password still works."
        />
      )}
    </Screen>
  );
}
