/** @import * as Api from "@shared/http/schema" */

const TARGET_TYPES_BY_COLLECTION = {
  articles: "article",
  "clan-challenges": "clan_challenge",
  demos: "demo",
  matches: "match",
  photos: "photo",
  topics: "topic",
  tournaments: "tournament",
  users: "user",
};

/** Turns an API name such as "createSection" into "Create section". */
export function formatIdentifier(identifier) {
  return (
    identifier.charAt(0).toUpperCase() + identifier.slice(1).replace(/[A-Z]/g, " $&").toLowerCase()
  );
}

/**
 * Returns the row that the entry's fields or its path name. Either value may be undefined.
 *
 * @param {Api.AuditEntry} entry
 */
export function findAuditTarget({ path, details }) {
  if (details.targetId) {
    return { targetType: details.targetType, targetId: details.targetId };
  }
  const [, collectionName, targetId] = path.split("/");
  return { targetType: TARGET_TYPES_BY_COLLECTION[collectionName], targetId };
}
