module.exports = [
  { name: "settings", routeName: "Settings", path: "settings", username: "nadequeen" },
  { name: "devices", routeName: "SessionList", path: "settings/devices" },
  { name: "password", routeName: "PasswordChange", path: "settings/password" },
  { name: "email", routeName: "EmailChange", path: "settings/email" },
  { name: "deletion", routeName: "AccountDeletion", path: "settings/delete-account" },
  { name: "terms", routeName: "Terms", path: "terms" },
];
