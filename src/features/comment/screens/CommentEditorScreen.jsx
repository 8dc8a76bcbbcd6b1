import { z } from "zod";
import { QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { FormMarkupField, FormScreen, useSchemaForm } from "@shared/forms";
import { useEditedComment, useUpdateComment } from "../hooks/useComments";

const TITLE = "Edit comment";
const schema = z.object({ body: z.string() });

export function CommentEditorScreen({ route }) {
  const commentQuery = useEditedComment(route.params.commentId);
  if (commentQuery.data) {
    return <CommentForm comment={commentQuery.data} />;
  }
  return (
    <Screen header={<ScreenHeader isCompact title={TITLE} leading="close" />}>
      <QueryBoundary query={commentQuery} />
    </Screen>
  );
}

function CommentForm({ comment }) {
  const form = useSchemaForm(schema, { body: comment.body });
  const { mutateAsync: updateComment } = useUpdateComment(comment.id);
  return (
    <FormScreen form={form} title={TITLE} onSubmit={updateComment}>
      <FormMarkupField name="body" label="Comment" />
    </FormScreen>
  );
}
