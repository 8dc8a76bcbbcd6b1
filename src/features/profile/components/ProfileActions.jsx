import Beer from "lucide-react-native/icons/beer";
import Mail from "lucide-react-native/icons/mail";
import Pencil from "lucide-react-native/icons/pencil";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import { View } from "react-native";
import { FriendActionButton, useRelationshipStatus } from "@features/friend";
import { ActionButton } from "@shared/components";
import { useIsLargeText, useIsSmallPhone } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useBuyBeer } from "../hooks/useProfileMutations";
import { useIsOwnProfile } from "../hooks/useProfileQueries";

export function ProfileActions({ profile }) {
  const isOwnProfile = useIsOwnProfile(profile.user.id);
  return (
    <View className="flex-row flex-wrap gap-2">
      {isOwnProfile ? <OwnerActions /> : <VisitorActions profile={profile} />}
    </View>
  );
}

function OwnerActions() {
  return (
    <>
      <ActionButton
        variant="purchase"
        icon={ShoppingBag}
        label="Shop"
        className="max-w-full grow"
        onPress={() => openScreen("Shop")}
      />
      <ActionButton
        isWrite
        variant="secondary"
        icon={Pencil}
        label="Edit profile"
        className="max-w-full grow"
        onPress={() => openScreen("ProfileEditor")}
      />
    </>
  );
}

function VisitorActions({ profile: { user, hasBeerFromViewerToday } }) {
  const status = useRelationshipStatus(user.id);
  const beerMutation = useBuyBeer();
  const isLargeText = useIsLargeText();
  // On a small phone, a friend's three buttons fit in one row only without these icons.
  const hasIcons = !useIsSmallPhone() || status !== "friends";
  return (
    <>
      {status !== "blocked" && (
        <ActionButton
          isWrite
          variant="purchase"
          icon={hasIcons && Beer}
          label={hasBeerFromViewerToday ? "Beer sent" : "Buy a beer"}
          className="max-w-full grow"
          disabled={hasBeerFromViewerToday}
          isLoading={beerMutation.isPending}
          onPress={() => beerMutation.mutate(user)}
        />
      )}
      {status === "friends" ? (
        <ActionButton
          variant="secondary"
          icon={hasIcons && Mail}
          label="Message"
          className="max-w-full grow"
          onPress={() => openScreen("Conversation", { userId: user.id })}
        />
      ) : (
        <FriendActionButton user={user} className="max-w-full grow" />
      )}
      {status === "friends" && (
        <FriendActionButton
          user={user}
          aria-label="Friends"
          label={isLargeText && "Friends"}
          className={isLargeText ? "grow" : ""}
        />
      )}
    </>
  );
}
