import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { AccountDeletionScreen } from "./screens/AccountDeletionScreen";
import { EmailChangeScreen } from "./screens/EmailChangeScreen";
import { PasswordChangeScreen } from "./screens/PasswordChangeScreen";
import { SessionListScreen } from "./screens/SessionListScreen";
import { SettingsScreen } from "./screens/SettingsScreen";
import { TermsScreen } from "./screens/TermsScreen";

export const accountRoutes = [
  { name: "Settings", component: SettingsScreen, path: "settings", tab: "ProfileTab" },
  {
    name: "SessionList",
    component: SessionListScreen,
    path: "settings/devices",
    tab: "ProfileTab",
  },
  {
    name: "PasswordChange",
    component: PasswordChangeScreen,
    path: "settings/password",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "EmailChange",
    component: EmailChangeScreen,
    path: "settings/email",
    options: SLIDE_UP_OPTIONS,
  },
  {
    name: "AccountDeletion",
    component: AccountDeletionScreen,
    path: "settings/delete-account",
    options: SLIDE_UP_OPTIONS,
  },
  { name: "Terms", component: TermsScreen, path: "terms" },
];
