export const PROFILE_KEY = ["profile"];
export const MEDALS_KEY = [...PROFILE_KEY, "medals"];

export const buildProfileKey = (userId) => [...PROFILE_KEY, "user", userId];
export const buildProfilePartKey = (userId, partName) => [...buildProfileKey(userId), partName];
export const buildUserByNameKey = (username) => [...PROFILE_KEY, "userByName", username];
export const buildEditedProfileKey = (userId) => [...PROFILE_KEY, "editedProfile", userId];
export const buildGuestbookEntryKey = (entryId) => [...PROFILE_KEY, "guestbookEntry", entryId];
export const buildFavouriteOptionsKey = (kind, query) => [...PROFILE_KEY, "options", kind, query];
