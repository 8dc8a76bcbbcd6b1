export const MODERATION_KEY = ["moderation"];
export const BANS_KEY = [...MODERATION_KEY, "bans"];
export const BLOCKED_TERMS_KEY = [...MODERATION_KEY, "blockedTerms"];
export const AUDIT_LOG_KEY = [...MODERATION_KEY, "auditLog"];

export const buildCaseListKey = (filter) => [...MODERATION_KEY, "cases", filter];
