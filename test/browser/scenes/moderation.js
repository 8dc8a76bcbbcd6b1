const { buildPath } = require("../scenePaths");

const USER = "users WHERE username = 'smokey'";

module.exports = [
  { name: "report", routeName: "Report", path: buildPath("report/user/:id", USER) },
  { name: "staff", routeName: "Staff", path: "staff" },
  { name: "queue", routeName: "ModerationQueue", path: "staff/reports" },
  { name: "bans", routeName: "BanList", path: "staff/bans" },
  {
    name: "ban-editor",
    routeName: "BanEditor",
    path: buildPath("staff/bans/:id?username=smokey", USER),
  },
  { name: "blocked-terms", routeName: "BlockedTerms", path: "staff/blocked-terms" },
  { name: "audit-log", routeName: "AuditLog", path: "staff/audit-log" },
].map((scene) => ({ ...scene, username: "nadequeen" }));
