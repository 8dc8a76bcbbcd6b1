import Share from "react-native-share";

export const shareService = {
  // The link is part of the message, since share targets drop a `url` with a custom scheme.
  shareLink: ({ title, url }) =>
    Share.open({ title, message: `${title}\n${url}`, failOnCancel: false }),
};
