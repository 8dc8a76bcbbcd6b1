import { addDays } from "date-fns/addDays";
import { useState } from "react";
import { z } from "zod";
import {
  FormDateTimeField,
  FormMarkupField,
  FormQueryBoundary,
  FormScreen,
  FormTextField,
  useSchemaForm,
} from "@shared/forms";
import { useLobbyFormSubmit } from "../hooks/useLobbyMutations";
import { useLobbyPost } from "../hooks/useLobbyQueries";
import { LOBBY_POST_KINDS } from "../services/lobbyPostKinds";
import { saveLobbyPost } from "../services/lobbyRequests";

const postSchema = z.object({
  kind: z.string(),
  title: z.string().trim().min(1, "Enter a title"),
  game: z.string().trim().min(1, "Enter the game"),
  body: z.string().trim().min(1, "Post is empty"),
  expiresAt: z.date(),
});

function buildDefaultValues({ kind, title = "", game = "", body = "", expiresAt, isExpired }) {
  const defaultExpiry = addDays(new Date(), LOBBY_POST_KINDS[kind].defaultLifetimeDays);
  return {
    kind,
    title,
    game,
    body,
    expiresAt: expiresAt && !isExpired ? new Date(expiresAt) : defaultExpiry,
  };
}

export function LobbyPostEditorScreen({ navigation, route }) {
  const { postId, kind } = route.params ?? {};
  if (postId) {
    return <StoredLobbyPostForm postId={postId} />;
  }
  return (
    <LobbyPostForm
      title="New post"
      submitLabel="Post"
      post={{ kind: kind === "free_game" ? kind : "looking_for_team" }}
      onSuccess={({ id }) => navigation.replace("LobbyPost", { postId: id })}
    />
  );
}

function StoredLobbyPostForm({ postId }) {
  return (
    <FormQueryBoundary query={useLobbyPost(postId)} title="Edit post" glow="violet">
      {(post) => <LobbyPostForm title="Edit post" post={post} />}
    </FormQueryBoundary>
  );
}

function LobbyPostForm({ post, ...screenProps }) {
  const { label, bodyPlaceholder } = LOBBY_POST_KINDS[post.kind];
  const [initialValues] = useState(() => buildDefaultValues(post));
  const form = useSchemaForm(postSchema, initialValues);
  const submitPost = useLobbyFormSubmit(saveLobbyPost, post.id);
  return (
    <FormScreen form={form} subtitle={label} glow="violet" onSubmit={submitPost} {...screenProps}>
      <FormTextField name="title" label="Title" />
      <FormTextField name="game" label="Game" autoCorrect={false} />
      <FormMarkupField name="body" label="Text" placeholder={bodyPlaceholder} />
      <FormDateTimeField name="expiresAt" label="Listed until" />
    </FormScreen>
  );
}
