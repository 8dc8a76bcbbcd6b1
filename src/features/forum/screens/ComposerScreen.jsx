import { useState } from "react";
import { QueryBoundary, Screen, ScreenHeader, SignInPlaceholder } from "@shared/components";
import { getDraft } from "@shared/drafts";
import { useCurrentUser } from "@shared/session";
import { COMPOSER_TITLES, ComposerForm } from "../components/ComposerForm";
import { ThreadSkeleton } from "../components/ThreadSkeleton";
import { useEditablePost } from "../hooks/useForumQueries";
import { buildDraftKey, getComposerMode } from "../services/forumDrafts";

const NEW_TOPIC_TARGET = {};

export function ComposerScreen({ route }) {
  const target = route.params ?? NEW_TOPIC_TARGET;
  const mode = getComposerMode(target);
  // A draft opens without the post, which may be unreachable or gone.
  const [isPostNeeded] = useState(() => mode === "edit" && !getDraft(buildDraftKey(target)));
  const header = <ScreenHeader isCompact title={COMPOSER_TITLES[mode]} leading="close" />;

  if (!useCurrentUser()) {
    return (
      <Screen header={header}>
        <SignInPlaceholder title="Join the conversation" message="Sign in to write on the forum." />
      </Screen>
    );
  }
  return isPostNeeded ? (
    <EditedPostLoader target={target} header={header} />
  ) : (
    <ComposerForm target={target} />
  );
}

function EditedPostLoader({ target, header }) {
  const postQuery = useEditablePost(target.postId);
  if (postQuery.data) {
    return <ComposerForm target={target} editedPost={postQuery.data} />;
  }
  return (
    <Screen header={header}>
      <QueryBoundary query={postQuery} skeleton={<ThreadSkeleton postCount={1} />} />
    </Screen>
  );
}
