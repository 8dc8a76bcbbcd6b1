import { screen } from "@testing-library/react-native";
import { pressButton } from "@test";
import { callApi, createMember, signIn } from "../realServer/client";
import { launchApp } from "./launchApp";

test("check 8: a 50-point hat is refused with 40 points, which stay", async () => {
  const [session, moderator] = await Promise.all([createMember(), signIn("nadequeen")]);
  await callApi(moderator, "POST", `/users/${session.user.id}/point-grants`, {
    amount: 40,
    description: "Welcome",
  });
  await launchApp(session, "shop");

  await pressButton("Propeller");
  await pressButton("Buy for 50 points");

  expect(await screen.findByText("Not enough points. You need 10 more")).toBeOnTheScreen();
  expect((await callApi(session, "GET", "/me")).points).toBe(40);
});
