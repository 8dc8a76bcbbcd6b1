import { screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  buildImage,
  buildPage,
  buildUserSummary,
  fakeServer,
  pressButton,
  renderScreen,
  typeText,
  waitForNavigation,
} from "@test";
import { buildAd } from "@test/builders/content";
import { AdEditorScreen } from "./AdEditorScreen";
import { AdListScreen } from "./AdListScreen";
import { AdScreen } from "./AdScreen";

async function renderOwnAd(component, fields) {
  const ad = buildAd({ seller: buildUserSummary({ id: buildCurrentUser().id }), ...fields });
  fakeServer.setResponse(`GET /ads/${ad.id}`, ad);
  await renderScreen(component, { params: { adId: ad.id } });
  return ad;
}

async function publishAd(priceText) {
  fakeServer.setResponse("POST /ads", buildAd());
  await renderScreen(AdEditorScreen);
  await typeText("Title", "Monitor");
  await typeText("Price", priceText);
  await typeText("Description", "Barely used.");
  await pressButton("Publish");
}

test("a guest who wants to sell is asked to sign in", async () => {
  fakeServer.setResponse("GET /ads", buildPage([buildAd()]));
  await renderScreen(AdListScreen, { user: null });
  await screen.findByText("€49.90");

  await pressButton("New ad");

  await waitForNavigation("SignIn");
});

test("a typed price is sent as an exact decimal", async () => {
  await publishAd("1 200,5");

  await waitForNavigation("Ad");
  expect(fakeServer.getRequests("POST /ads")[0].body.price).toBe("1200.50");
});

test("an unreadable price is explained and not sent", async () => {
  await publishAd("about 40");

  expect(await screen.findByText(/Enter a number with up to two decimals/)).toBeOnTheScreen();
  expect(fakeServer.getRequests("POST /ads")).toEqual([]);
});

test("an edit keeps the price, currency and photos", async () => {
  const ad = await renderOwnAd(AdEditorScreen, { currency: "NOK", photos: [buildImage()] });
  fakeServer.setResponse(`PUT /ads/${ad.id}`, ad);

  await typeText("Title", "Monitor with stand");
  await pressButton("Save");

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests(`PUT /ads/${ad.id}`)[0].body).toMatchObject({
    price: "49.90",
    currency: "NOK",
    photoIds: [ad.photos[0].id],
  });
});

test("the seller marks an ad as sold", async () => {
  const ad = await renderOwnAd(AdScreen);
  fakeServer.setResponse(`PUT /ads/${ad.id}/status`, ({ body }) => {
    fakeServer.setResponse(`GET /ads/${ad.id}`, { ...ad, ...body });
    return { ...ad, ...body };
  });

  await pressButton("Mark as sold");

  expect(await screen.findByText("Sold")).toBeOnTheScreen();
});

test("deleting an ad leaves its screen", async () => {
  const ad = await renderOwnAd(AdScreen);
  fakeServer.setResponse(`DELETE /ads/${ad.id}`, "");

  await pressButton("Ad options");
  await pressButton("Delete ad");
  await pressButton("Delete");

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests(`DELETE /ads/${ad.id}`)).toHaveLength(1);
});
