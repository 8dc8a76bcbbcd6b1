const HOME_KEY = ["home"];

export const HOME_FEED_KEY = [...HOME_KEY, "feed"];
export const MENU_COUNTS_KEY = [...HOME_KEY, "menuCounts"];
