const ACCOUNT_KEY = ["account"];

export const OWN_EMAIL_KEY = [...ACCOUNT_KEY, "email"];
export const SESSIONS_KEY = [...ACCOUNT_KEY, "sessions"];
