const HELP_KEY = ["help"];
export const FAQ_LIST_KEY = [...HELP_KEY, "faqs"];
export const INBOX_KEY = [...HELP_KEY, "inbox"];

export const buildFaqKey = (faqId) => [...HELP_KEY, "faq", faqId];
export const buildInboxKey = (status) => [...INBOX_KEY, status];
