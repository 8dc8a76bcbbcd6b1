const { buildPath } = require("../scenePaths");

module.exports = [
  {
    name: "editor",
    routeName: "CommentEditor",
    path: buildPath("comments/:id/edit", "comments WHERE body LIKE 'My 2:1%'"),
  },
];
