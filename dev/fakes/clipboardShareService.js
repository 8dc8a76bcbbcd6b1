import { copyText } from "@shared/feedback";

export const clipboardShareService = {
  shareLink: ({ url }) => copyText(url),
};
