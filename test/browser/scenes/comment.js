const { executeSql } = require("../../realServer/client");

const getCommentId = () => executeSql("SELECT id FROM comments WHERE body LIKE 'My 2:1%'");

module.exports = [
  { name: "editor", routeName: "CommentEditor", path: () => `comments/${getCommentId()}/edit` },
];
