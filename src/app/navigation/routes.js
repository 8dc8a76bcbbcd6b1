import { authRoutes } from "@features/auth";
import { forumRoutes } from "@features/forum";
import { homeRoutes } from "@features/home";
import { messageRoutes } from "@features/message";
import { profileRoutes } from "@features/profile";
import { searchRoutes } from "@features/search";
/** @import { Route } from "@shared/navigation" */

/** @type {Route[]} */
export const routes = [
  ...authRoutes,
  ...forumRoutes,
  ...homeRoutes,
  ...messageRoutes,
  ...profileRoutes,
  ...searchRoutes,
];
