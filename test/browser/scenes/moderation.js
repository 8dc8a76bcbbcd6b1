const { executeSql } = require("../../realServer/client");

const getUserId = () => executeSql("SELECT id FROM users WHERE username = 'smokey'");

module.exports = [
  { name: "report", routeName: "Report", path: () => `report/user/${getUserId()}` },
  { name: "staff", routeName: "Staff", path: "staff" },
  { name: "queue", routeName: "ModerationQueue", path: "staff/reports" },
  { name: "bans", routeName: "BanList", path: "staff/bans" },
  {
    name: "ban-editor",
    routeName: "BanEditor",
    path: () => `staff/bans/${getUserId()}?username=smokey`,
  },
  { name: "blocked-terms", routeName: "BlockedTerms", path: "staff/blocked-terms" },
  { name: "audit-log", routeName: "AuditLog", path: "staff/audit-log" },
  { name: "sections", routeName: "SectionAdmin", path: "staff/sections" },
  { name: "section-editor", routeName: "SectionEditor", path: "staff/sections/edit" },
  {
    name: "topic-settings",
    routeName: "TopicSettings",
    path: () => `topics/${executeSql("SELECT id FROM topics WHERE locked LIMIT 1")}/settings`,
  },
].map((scene) => ({ ...scene, username: "nadequeen" }));
