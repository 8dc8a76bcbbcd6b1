import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { View } from "react-native";
import {
  ActionButton,
  EmptyPlaceholder,
  Screen,
  ScreenHeader,
  SignInPlaceholder,
  UserIdentity,
  UserSearch,
} from "@shared/components";
import { useCurrentUser } from "@shared/session";
import { useCreateTag } from "../hooks/useGalleryMutations";

export function TagPickerScreen({ navigation, route }) {
  const currentUser = useCurrentUser();
  return (
    <Screen
      isKeyboardAvoiding
      glow="ember"
      header={<ScreenHeader title="Who is this?" leading="close" />}
    >
      {currentUser ? (
        <CandidateSearch
          target={route.params}
          currentUser={currentUser}
          onTagged={() => navigation.goBack()}
        />
      ) : (
        <SignInPlaceholder title="Recognise someone?" message="Sign in to put a name to them." />
      )}
    </Screen>
  );
}

function CandidateSearch({ target: { targetType, targetId }, currentUser, onTagged }) {
  const { mutate: createTag, isPending } = useCreateTag();

  const renderCandidate = (user) => (
    <View className="min-h-[72px] flex-row flex-wrap items-center justify-between gap-x-2 px-4 pt-3">
      <UserIdentity user={user} isLinked={false} className="max-w-full" />
      <ActionButton
        isCompact
        isWrite
        variant="confirm"
        label={user.id === currentUser.id ? "That’s me" : "Suggest"}
        disabled={isPending}
        onPress={() =>
          createTag({ targetType, targetId, userId: user.id }, { onSuccess: onTagged })
        }
      />
    </View>
  );
  return (
    <UserSearch renderUser={renderCandidate}>
      {renderCandidate(currentUser)}
      <EmptyPlaceholder
        isCompact
        icon={UserRoundSearch}
        title="Someone else?"
        message="Find them by nickname. Their name appears only after they confirm."
      />
    </UserSearch>
  );
}
