import { screen } from "@testing-library/react-native";
import { buildCurrentUser, buildPage, fakeServer, pressButton, renderScreen } from "@test";
import { ShopScreen } from "./ShopScreen";

const HAT = { id: "hat-1", kind: "hat", name: "Wizard", price: 350, isOnSale: true };

async function openHat({ fields, user = buildCurrentUser({ points: 1240 }) } = {}) {
  fakeServer.setResponse("GET /shop/items", buildPage([{ ...HAT, ...fields }]));
  await renderScreen(ShopScreen, { user });
  await pressButton("Wizard");
}

test("asks before buying", async () => {
  await openHat();

  expect(await screen.findByText("Buy the Wizard hat?")).toBeOnTheScreen();
  expect(fakeServer.getRequests("POST /shop/buy")).toEqual([]);
});

test("shows the points that remain after buying", async () => {
  await openHat();

  expect(await screen.findByText("890")).toBeOnTheScreen();
});

test("shows a bought hat as worn", async () => {
  await openHat();
  fakeServer.setResponse("POST /shop/buy", { points: 890 });
  fakeServer.setResponse(
    "GET /shop/items",
    buildPage([{ ...HAT, isOwned: true, isEquipped: true }]),
  );

  await pressButton("Buy for 350 points");

  expect(await screen.findByText("Wearing")).toBeOnTheScreen();
});

test("retries a failed purchase with the same idempotency key", async () => {
  fakeServer.setError("POST /shop/buy", 503, { message: "The server took too long" });
  await openHat();
  await pressButton("Buy for 350 points");
  await screen.findByText("The server took too long");

  await pressButton("Buy for 350 points");

  const retry = await fakeServer.waitForRequest("POST /shop/buy", 1);
  const [first] = fakeServer.getRequests("POST /shop/buy");
  expect(retry.headers["Idempotency-Key"]).toMatch(first.headers["Idempotency-Key"]);
});

test("takes off a worn hat", async () => {
  await openHat({ fields: { isOwned: true, isEquipped: true } });
  fakeServer.setResponse("DELETE /shop/items/hat-1/equipment");
  fakeServer.setResponse("GET /shop/items", buildPage([{ ...HAT, isOwned: true }]));

  await pressButton("Take it off");

  expect(await screen.findByText("Owned")).toBeOnTheScreen();
});

test("offers sign-in to a guest", async () => {
  await openHat({ user: null });

  expect(await screen.findByRole("button", { name: "Sign in to buy" })).toBeOnTheScreen();
});
