import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { AuditLogScreen } from "./screens/AuditLogScreen";
import { BanEditorScreen } from "./screens/BanEditorScreen";
import { BanListScreen } from "./screens/BanListScreen";
import { BlockedTermsScreen } from "./screens/BlockedTermsScreen";
import { ModerationQueueScreen } from "./screens/ModerationQueueScreen";
import { ReportScreen } from "./screens/ReportScreen";
import { StaffScreen } from "./screens/StaffScreen";

// A contained presentation stays inside the navigator's view, and so below the app's sheets.
const SHEET_OPTIONS = { presentation: "containedTransparentModal", animation: "none" };

export const moderationRoutes = [
  {
    name: "Report",
    component: ReportScreen,
    path: "report/:targetType/:targetId",
    options: SHEET_OPTIONS,
  },
  { name: "Staff", component: StaffScreen, path: "staff" },
  { name: "ModerationQueue", component: ModerationQueueScreen, path: "staff/reports" },
  { name: "BanList", component: BanListScreen, path: "staff/bans" },
  {
    name: "BanEditor",
    component: BanEditorScreen,
    path: "staff/bans/:userId",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "BlockedTerms",
    component: BlockedTermsScreen,
    path: "staff/blocked-terms",
    options: SLIDE_UP_OPTIONS,
  },
  { name: "AuditLog", component: AuditLogScreen, path: "staff/audit-log" },
];
