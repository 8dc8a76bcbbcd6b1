import { ConversationListScreen } from "./screens/ConversationListScreen";

export const messageRoutes = [
  {
    name: "ConversationList",
    component: ConversationListScreen,
    path: "messages",
    tab: "MessagesTab",
  },
];
