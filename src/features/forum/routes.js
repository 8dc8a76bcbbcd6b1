import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { ComposerScreen } from "./screens/ComposerScreen";
import { DraftListScreen } from "./screens/DraftListScreen";
import { PostScreen } from "./screens/PostScreen";
import { ReactionListScreen } from "./screens/ReactionListScreen";
import { SectionAdminScreen } from "./screens/SectionAdminScreen";
import { SectionEditorScreen } from "./screens/SectionEditorScreen";
import { SectionListScreen } from "./screens/SectionListScreen";
import { ThreadScreen } from "./screens/ThreadScreen";
import { TopicListScreen } from "./screens/TopicListScreen";
import { TopicSettingsScreen } from "./screens/TopicSettingsScreen";

export const forumRoutes = [
  { name: "SectionList", component: SectionListScreen, path: "forum", tab: "ForumTab" },
  { name: "TopicList", component: TopicListScreen, path: "topics", tab: "ForumTab" },
  { name: "DraftList", component: DraftListScreen, path: "drafts", tab: "ForumTab" },
  {
    name: "Thread",
    component: ThreadScreen,
    path: "topics/:topicId",
    parse: { postNumber: Number },
  },
  { name: "Post", component: PostScreen, path: "posts/:postId" },
  { name: "ReactionList", component: ReactionListScreen, path: "posts/:postId/reactions" },
  { name: "Composer", component: ComposerScreen, path: "compose", options: SLIDE_UP_OPTIONS },
  {
    name: "TopicSettings",
    component: TopicSettingsScreen,
    path: "topics/:topicId/settings",
    options: SLIDE_UP_OPTIONS,
  },
  { name: "SectionAdmin", component: SectionAdminScreen, path: "staff/sections" },
  {
    name: "SectionEditor",
    component: SectionEditorScreen,
    path: "staff/sections/edit",
    options: SLIDE_UP_OPTIONS,
  },
];
