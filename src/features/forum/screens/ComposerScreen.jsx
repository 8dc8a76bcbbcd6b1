import { useState } from "react";
import { Screen, ScreenHeader, SignInPlaceholder } from "@shared/components";
import { getDraft } from "@shared/drafts";
import { FormQueryBoundary } from "@shared/forms";
import { useCurrentUser } from "@shared/session";
import { ComposerForm } from "../components/ComposerForm";
import { useEditedPost } from "../hooks/useForumQueries";
import { buildDraftKey, COMPOSER_TITLES, getComposerMode } from "../services/forumDrafts";

const NEW_TOPIC_TARGET = {};

export function ComposerScreen({ route }) {
  const target = route.params ?? NEW_TOPIC_TARGET;
  const mode = getComposerMode(target);
  // A draft opens without the post, which may be unreachable or gone.
  const [isPostNeeded] = useState(() => mode === "edit" && !getDraft(buildDraftKey(target)));

  if (!useCurrentUser()) {
    return (
      <Screen header={<ScreenHeader isCompact title={COMPOSER_TITLES[mode]} leading="close" />}>
        <SignInPlaceholder title="Join the conversation" message="Sign in to write on the forum." />
      </Screen>
    );
  }
  return isPostNeeded ? <ExistingPostForm target={target} /> : <ComposerForm target={target} />;
}

function ExistingPostForm({ target }) {
  return (
    <FormQueryBoundary query={useEditedPost(target.postId)} title={COMPOSER_TITLES.edit}>
      {(post) => <ComposerForm target={target} editedPost={post} />}
    </FormQueryBoundary>
  );
}
