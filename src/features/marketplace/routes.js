import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { AdEditorScreen } from "./screens/AdEditorScreen";
import { AdListScreen } from "./screens/AdListScreen";
import { AdScreen } from "./screens/AdScreen";

export const marketplaceRoutes = [
  { name: "AdList", component: AdListScreen, path: "ads", tab: "HomeTab" },
  { name: "Ad", component: AdScreen, path: "ads/:adId" },
  { name: "AdEditor", component: AdEditorScreen, path: "ad-editor", options: SLIDE_UP_OPTIONS },
];
