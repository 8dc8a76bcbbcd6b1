import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { pressButton, typeText } from "@test";
import { callApi, createMember, signIn } from "../realServer/client";
import { launchApp } from "./launchApp";

test("a suggested photo joins a profile once its user confirms", async () => {
  const [suggester, taggedSession] = await Promise.all([createMember(), createMember()]);
  const { id: userId, username } = taggedSession.user;
  const [photo] = (await callApi(null, "GET", "/memories/photos")).items;
  await launchApp(suggester, `photos/${photo.id}`);
  await pressButton("Who is this?");
  await typeText("Search members", username);
  await pressButton("Suggest");
  await screen.findByText("Not confirmed");

  await launchApp(taggedSession, "tag-suggestions");
  await pressButton("That’s me");

  await screen.findByText("Nothing to confirm");
  expect((await callApi(null, "GET", `/users/${userId}/photos`)).items).toEqual([photo]);
});

test("a moderator uploads a demo that a guest then finds", async () => {
  const opponentName = randomUUID().slice(0, 8);
  await launchApp(await signIn("nadequeen"), "demos");
  await pressButton("New demo");
  await pressButton("Demo file");
  await screen.findByLabelText("Remove file");
  await typeText("Match", `Kettle vs ${opponentName}`);
  await typeText("Year", "2006");
  await pressButton("Save");
  await screen.findByLabelText(`Download Kettle vs ${opponentName}`);

  const { items } = await callApi(null, "GET", `/demos?q=${opponentName}`);

  expect(items).toMatchObject([{ year: 2006, file: { name: "final.dem" } }]);
});
