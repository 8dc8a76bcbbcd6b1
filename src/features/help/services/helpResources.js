import { HELP_KEY } from "./helpQueryKeys";

export const FAQS = { path: "/faqs", rootKey: HELP_KEY };
