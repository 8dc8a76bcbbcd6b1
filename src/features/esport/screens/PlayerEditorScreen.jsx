import { z } from "zod";
import { FormTextField } from "@shared/forms";
import { RecordEditor } from "../components/RecordEditor";

const PLAYER_TYPE = {
  noun: "player",
  collectionPath: "/players",
  selectRecord: ({ player }) => player,
  schema: z.object({
    nickname: z.string().trim().min(1, "Enter a nickname"),
    country: z.string(),
    username: z.string(),
  }),
  buildDefaultValues: ({ nickname = "", country = "", user }) => ({
    nickname,
    country,
    username: user?.username ?? "",
  }),
};

export function PlayerEditorScreen({ route }) {
  return (
    <RecordEditor type={PLAYER_TYPE} recordId={route.params?.playerId}>
      <FormTextField name="nickname" label="Nickname" autoCapitalize="none" autoCorrect={false} />
      <FormTextField name="country" label="Country" autoCapitalize="words" />
      <FormTextField
        name="username"
        label="Member’s username"
        hint="Optional. This member can then read the forum of the player’s team."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </RecordEditor>
  );
}
