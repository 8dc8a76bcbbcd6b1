import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { ContactInboxScreen } from "./screens/ContactInboxScreen";
import { ContactScreen } from "./screens/ContactScreen";
import { FaqEditorScreen } from "./screens/FaqEditorScreen";
import { HelpScreen } from "./screens/HelpScreen";

export const helpRoutes = [
  { name: "Help", component: HelpScreen, path: "help", tab: "HomeTab" },
  { name: "FaqEditor", component: FaqEditorScreen, path: "faq-editor", options: SLIDE_UP_OPTIONS },
  { name: "Contact", component: ContactScreen, path: "contact", options: SLIDE_UP_OPTIONS },
  { name: "ContactInbox", component: ContactInboxScreen, path: "staff/inbox" },
];
