module.exports = [{ name: "inbox", routeName: "ConversationList", path: "messages" }];
