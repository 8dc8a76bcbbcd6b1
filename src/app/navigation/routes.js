import { accountRoutes } from "@features/account";
import { authRoutes } from "@features/auth";
import { commentRoutes } from "@features/comment";
import { esportRoutes } from "@features/esport";
import { forumRoutes } from "@features/forum";
import { friendRoutes } from "@features/friend";
import { homeRoutes } from "@features/home";
import { messageRoutes } from "@features/message";
import { notificationRoutes } from "@features/notification";
import { profileRoutes } from "@features/profile";
import { searchRoutes } from "@features/search";
import { shopRoutes } from "@features/shop";
/** @import { Route } from "@shared/navigation" */

/** @type {Route[]} */
export const routes = [
  ...accountRoutes,
  ...authRoutes,
  ...commentRoutes,
  ...esportRoutes,
  ...forumRoutes,
  ...friendRoutes,
  ...homeRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...profileRoutes,
  ...searchRoutes,
  ...shopRoutes,
];
