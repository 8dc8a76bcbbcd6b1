import { z } from "zod";
import { Screen, ScreenHeader, SectionHeader, SignInPlaceholder } from "@shared/components";
import {
  buildImageFieldValue,
  FormImageField,
  FormQueryBoundary,
  FormScreen,
  FormTextField,
  imageIdSchema,
  useSchemaForm,
} from "@shared/forms";
import { useCurrentUser } from "@shared/session";
import { FavouritesField } from "../components/FavouritesField";
import { useUpdateProfile } from "../hooks/useProfileMutations";
import { useEditedProfile } from "../hooks/useProfileQueries";
import { GEAR_KINDS } from "../services/detailKinds";
/** @import * as Api from "@shared/http/schema" */

const TITLE = "Edit profile";
const MAX_GEAR_NAME_LENGTH = 60;

const profileSchema = z.object({
  avatarId: imageIdSchema,
  bio: z.string(),
  gearNames: z.record(z.string(), z.string().trim()),
  favourites: z.array(
    z.object({ kind: z.string(), refId: z.string().optional(), name: z.string() }),
  ),
});

function buildDefaultValues({ user, avatarId, bio, gear, favourites }) {
  const gearEntries = GEAR_KINDS.map(({ kind }) => [
    kind,
    gear.find((item) => item.kind === kind)?.name ?? "",
  ]);
  return {
    avatarId: buildImageFieldValue(avatarId, user.avatarUrl),
    bio,
    gearNames: Object.fromEntries(gearEntries),
    favourites,
  };
}

/** @returns {Api.ProfileInput} */
function buildInput({ avatarId, bio, gearNames, favourites }) {
  return {
    avatarId,
    bio,
    gear: Object.entries(gearNames)
      .map(([kind, name]) => ({ kind, name }))
      .filter(({ name }) => name !== ""),
    favourites: favourites.map(({ kind, refId, name }) =>
      refId ? { kind, refId } : { kind, name },
    ),
  };
}

export function ProfileEditorScreen() {
  const user = useCurrentUser();
  if (user) {
    return <StoredProfileForm userId={user.id} />;
  }
  return (
    <Screen header={<ScreenHeader isCompact title={TITLE} leading="close" />}>
      <SignInPlaceholder title="Sign in to edit your profile" />
    </Screen>
  );
}

function StoredProfileForm({ userId }) {
  return (
    <FormQueryBoundary query={useEditedProfile(userId)} title={TITLE}>
      {(profile) => <ProfileForm profile={profile} />}
    </FormQueryBoundary>
  );
}

function ProfileForm({ profile }) {
  const form = useSchemaForm(profileSchema, buildDefaultValues(profile));
  const { mutateAsync: saveProfile } = useUpdateProfile();
  return (
    <FormScreen form={form} title={TITLE} onSubmit={(values) => saveProfile(buildInput(values))}>
      <FormImageField name="avatarId" label="Avatar" />
      <FormTextField name="bio" label="A line about you" />
      <SectionHeader title="Gear" className="-mb-2" />
      {GEAR_KINDS.map(({ kind, label, icon }) => (
        <FormTextField
          key={kind}
          name={`gearNames.${kind}`}
          label={label}
          icon={icon}
          autoCorrect={false}
          maxLength={MAX_GEAR_NAME_LENGTH}
        />
      ))}
      <SectionHeader title="Favourites" className="-mb-2" />
      <FavouritesField name="favourites" />
    </FormScreen>
  );
}
