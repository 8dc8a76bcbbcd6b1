import { ConversationListScreen } from "./screens/ConversationListScreen";
import { ConversationScreen } from "./screens/ConversationScreen";

export const messageRoutes = [
  {
    name: "ConversationList",
    component: ConversationListScreen,
    path: "messages",
    tab: "MessagesTab",
  },
  { name: "Conversation", component: ConversationScreen, path: "messages/:userId" },
];
