module.exports = [
  { name: "questions", routeName: "Help", path: "help" },
  {
    name: "answer",
    routeName: "Help",
    path: "help",
    username: "nadequeen",
    interact: (page) => page.getByRole("button", { name: "How do I earn points?" }).click(),
  },
  { name: "faq-editor", routeName: "FaqEditor", path: "faq-editor", username: "nadequeen" },
  { name: "contact", routeName: "Contact", path: "contact" },
  { name: "inbox", routeName: "ContactInbox", path: "staff/inbox", username: "nadequeen" },
];
