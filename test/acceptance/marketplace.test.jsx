import { screen, waitFor } from "@testing-library/react-native";
import { pressButton, pressControl, typeText } from "@test";
import { callApi, createMember } from "../realServer/client";
import { createFriends } from "../realServer/social";
import { launchApp } from "./launchApp";

function createAd(seller, title = "Spare mouse") {
  return callApi(seller, "POST", "/ads", {
    title,
    body: "Barely used.",
    price: "49.90",
    currency: "EUR",
  });
}

async function reportAd(session, ad) {
  await launchApp(session, `ads/${ad.id}`);
  await pressButton("Ad options");
  await pressButton("Report");
  await pressButton("Spam or advertising");
}

async function waitForMessage(recipient, sender, expectedFields) {
  await waitFor(async () => {
    const { items } = await callApi(
      recipient,
      "GET",
      `/users/${sender.user.id}/conversation/messages`,
    );
    expect(items).toMatchObject([expectedFields]);
  });
}

test("check 11: the second report of an ad is refused", async () => {
  const [session, seller] = await Promise.all([createMember(), createMember()]);
  const ad = await createAd(seller);
  await reportAd(session, ad);
  await screen.findByText("Thanks. A moderator will take a look");

  await reportAd(session, ad);

  expect(await screen.findByText("Already reported")).toBeOnTheScreen();
});

test("a sheet hides the screen under it from screen readers", async () => {
  const seller = await createMember();
  const ad = await createAd(seller);
  await launchApp(seller, `ads/${ad.id}`);

  await pressButton("Ad options");

  await screen.findByRole("button", { name: "Share ad" });
  expect(screen.queryByRole("button", { name: "Mark as sold" })).not.toBeOnTheScreen();
});

test("a message to a seller who is a friend carries the ad", async () => {
  const { session, friend } = await createFriends();
  const ad = await createAd(friend);
  await launchApp(session, `ads/${ad.id}`);

  await pressButton("Message seller");
  await pressButton("Send message");

  await waitForMessage(friend, session, { adId: ad.id });
});

test("a message to another seller stays a draft until the friend request is accepted", async () => {
  const [session, seller] = await Promise.all([createMember(), createMember()]);
  const ad = await createAd(seller);
  await launchApp(session, `ads/${ad.id}`);
  await pressButton("Message seller");
  await typeText("Your message", "Would you take 40?");
  expect(screen.getByRole("button", { name: "Send message" })).toBeDisabled();

  await callApi(seller, "PUT", `/users/${session.user.id}/friendship`);
  await waitFor(() => expect(screen.getByRole("button", { name: "Send message" })).toBeEnabled());
  await pressButton("Send message");

  await waitForMessage(seller, session, { adId: ad.id, plainText: "Would you take 40?" });
});

test("the seller sees the ad in a buyer's friend request", async () => {
  const [buyer, seller] = await Promise.all([createMember(), createMember()]);
  const ad = await createAd(seller);
  await callApi(buyer, "PUT", `/users/${seller.user.id}/friend-request?adId=${ad.id}`);

  await launchApp(seller, "friends?filter=requests");

  expect(await screen.findByText(ad.title)).toBeOnTheScreen();
});

test("an ad is found without its accents, and opens from the result", async () => {
  const seller = await createMember();
  await createAd(seller, `Łódź pick-up, ${seller.user.username}`);
  await launchApp(seller, "search");

  await pressControl("tab", "Marketplace");
  await typeText("Search Homespawn", `lodz ${seller.user.username}`);
  await pressButton(/Łódź/);

  expect(await screen.findByRole("button", { name: "Mark as sold" })).toBeOnTheScreen();
});
