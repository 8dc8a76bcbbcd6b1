export const TERMS_SECTIONS = [
  {
    title: "Terms",
    paragraphs: [
      {
        heading: "Your account",
        text: "You must be 16 or older, or have a parent’s permission. Keep your password to yourself, and don’t pose as someone else.",
      },
      {
        heading: "Fair play",
        text: "No harassment, hate, threats, spam, sexual content, cheats, piracy or anything illegal. Don’t publish other people’s private details.",
      },
      {
        heading: "What you post",
        text: "It stays yours. By posting it you let the community show it, and you confirm that you have the right to share it.",
      },
      {
        heading: "Moderation",
        text: "You can report content and block members. Moderators may hide content and ban accounts that break these terms.",
      },
      {
        heading: "Points and trades",
        text: "Points and shop items have no cash value. Marketplace deals are between the buyer and the seller.",
      },
    ],
  },
  {
    title: "Privacy",
    paragraphs: [
      {
        heading: "What we store",
        text: "Your username, email address, password hash, signed-in devices, and what you write, upload and do here. Location data is removed from your pictures.",
      },
      {
        heading: "Who sees it",
        text: "Your profile and public posts are open to everyone, guests included. Team forums are for the team and moderators. Other members never see your email address or your conversations with someone else.",
      },
      {
        heading: "Other services",
        text: "Email and push notifications pass through delivery services. Crash reports go to Sentry with your member ID. There are no ads, and your data isn’t sold.",
      },
      {
        heading: "Your choices",
        text: "In Settings you can export your data or delete your account, and choose whether your posts stay without your name or are erased.",
      },
    ],
  },
];
