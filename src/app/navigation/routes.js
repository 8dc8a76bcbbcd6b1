import { accountRoutes } from "@features/account";
import { articleRoutes } from "@features/article";
import { authRoutes } from "@features/auth";
import { catalogRoutes } from "@features/catalog";
import { clanRoutes } from "@features/clan";
import { commentRoutes } from "@features/comment";
import { esportRoutes } from "@features/esport";
import { forumRoutes } from "@features/forum";
import { friendRoutes } from "@features/friend";
import { galleryRoutes } from "@features/gallery";
import { helpRoutes } from "@features/help";
import { homeRoutes } from "@features/home";
import { lobbyRoutes } from "@features/lobby";
import { marketplaceRoutes } from "@features/marketplace";
import { messageRoutes } from "@features/message";
import { moderationRoutes } from "@features/moderation";
import { notificationRoutes } from "@features/notification";
import { profileRoutes } from "@features/profile";
import { searchRoutes } from "@features/search";
import { shopRoutes } from "@features/shop";
import { tournamentRoutes } from "@features/tournament";
/** @import { Route } from "@shared/navigation" */

/** @type {Route[]} */
export const routes = [
  ...accountRoutes,
  ...articleRoutes,
  ...authRoutes,
  ...catalogRoutes,
  ...clanRoutes,
  ...commentRoutes,
  ...esportRoutes,
  ...forumRoutes,
  ...friendRoutes,
  ...galleryRoutes,
  ...helpRoutes,
  ...homeRoutes,
  ...lobbyRoutes,
  ...marketplaceRoutes,
  ...messageRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...profileRoutes,
  ...searchRoutes,
  ...shopRoutes,
  ...tournamentRoutes,
];
