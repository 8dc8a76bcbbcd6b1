import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { CommentEditorScreen } from "./screens/CommentEditorScreen";

export const commentRoutes = [
  {
    name: "CommentEditor",
    component: CommentEditorScreen,
    path: "comments/:commentId/edit",
    options: SLIDE_UP_OPTIONS,
  },
];
