export const HELP_KEY = ["help"];
export const INBOX_KEY = [...HELP_KEY, "inbox"];

export const buildInboxKey = (status) => [...INBOX_KEY, status];
