import { z } from "zod";
import { FormMarkupField, FormQueryBoundary, FormScreen, useSchemaForm } from "@shared/forms";
import { useEditedComment, useUpdateComment } from "../hooks/useComments";

const TITLE = "Edit comment";
const commentSchema = z.object({ body: z.string() });

export function CommentEditorScreen({ route }) {
  return (
    <FormQueryBoundary query={useEditedComment(route.params.commentId)} title={TITLE}>
      {(comment) => <CommentForm comment={comment} />}
    </FormQueryBoundary>
  );
}

function CommentForm({ comment }) {
  const form = useSchemaForm(commentSchema, { body: comment.body });
  const { mutateAsync: updateComment } = useUpdateComment(comment.id);
  return (
    <FormScreen form={form} title={TITLE} onSubmit={updateComment}>
      <FormMarkupField name="body" label="Comment" />
    </FormScreen>
  );
}
