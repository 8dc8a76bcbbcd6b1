const MARKETPLACE_KEY = ["marketplace"];

export const buildAdListKey = (filter) => [...MARKETPLACE_KEY, "list", filter];
export const buildAdKey = (adId) => [...MARKETPLACE_KEY, "detail", adId];
export const buildEditedAdKey = (adId) => [...MARKETPLACE_KEY, "edited", adId];
