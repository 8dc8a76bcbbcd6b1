import { buildPage, fakeServer, pressButton, renderScreen, typeText } from "@test";
import { ShopItemEditorScreen } from "./ShopItemEditorScreen";

test("keeps the stored picture when the price changes", async () => {
  const fields = { kind: "hat", name: "Wizard", imageId: "image-1", isOnSale: true };
  fakeServer.setResponse("GET /shop/items", buildPage([{ ...fields, id: "hat-1", price: 350 }]));
  await renderScreen(ShopItemEditorScreen, { params: { itemId: "hat-1" } });
  await typeText("Price in points", "1,500");

  await pressButton("Save");

  expect((await fakeServer.waitForRequest("PUT /shop/items/hat-1")).body).toEqual({
    ...fields,
    price: 1500,
  });
});
