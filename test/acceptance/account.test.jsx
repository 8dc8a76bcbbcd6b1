import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { pressButton, pressControl, typeText } from "@test";
import { executeSql, signIn } from "../realServer/client";
import { launchApp } from "./launchApp";

const PASSWORD = "wallbang2027";
const CODE = "12345678";
const CODE_HASH =
  "$argon2id$v=19$m=19456,t=2,p=1$MrIS446P9ta21WtBRPtjlQ$YwIyOGNEhNj0IdEEjNUGYpgZ3QGxoLIFme6c0ur8qgg";

/** The database has only the hash of a mailed code, so this waits for the mail job and then replaces the hash. */
function replaceMailedCode(email) {
  const statement = `UPDATE verification_codes SET code_hash = :'codeHash'
    WHERE email = :'email' AND code_hash IS NOT NULL RETURNING purpose`;
  return waitFor(() =>
    expect(executeSql(statement, { email, codeHash: CODE_HASH })).toBe("registration"),
  );
}

async function registerUser(username) {
  const email = `${username}@example.org`;
  await pressButton("Create account");
  await typeText("Email", email);
  await typeText("Username", username);
  await typeText("Password", PASSWORD);
  await fireEventAsync(screen.getByLabelText("I accept the terms"), "valueChange", true);
  await pressButton("Continue");
  await typeText("8-digit code", CODE);
  await replaceMailedCode(email);
  await pressButton("Confirm");
}

test("a new member goes from registration to deletion", async () => {
  const username = `new_${randomUUID().slice(0, 8)}`;
  await launchApp();
  await registerUser(username);
  await pressControl("tab", "Profile");
  await screen.findByRole("heading", { name: username });

  await pressButton("Settings");
  await pressButton("Delete my account");
  await pressControl("radio", "Erase my posts");
  await typeText("Current password", PASSWORD);
  await pressButton("Continue");
  await pressButton("Delete forever");

  expect(await screen.findByRole("button", { name: "Create account" })).toBeOnTheScreen();
  await expect(signIn(username, PASSWORD)).rejects.toThrow("401");
});
