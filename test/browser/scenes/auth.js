module.exports = [
  { name: "sign-in", routeName: "SignIn", path: "sign-in", username: null },
  { name: "registration", routeName: "Registration", path: "register", username: null },
  { name: "reset", routeName: "PasswordReset", path: "reset-password", username: null },
  {
    name: "reset-code",
    routeName: "PasswordReset",
    path: "reset-password",
    username: null,
    async interact(page) {
      await page.getByLabel("Username").fill("rusher");
      await page.getByRole("button", { name: "Send code" }).click();
      await page.getByLabel("8-digit code").waitFor();
    },
  },
];
