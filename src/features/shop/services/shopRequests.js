import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.ShopItemList>} */
export function fetchShopItems() {
  return fetchJson("/shop/items");
}

/** @returns {Promise<Api.PurchaseResult>} */
export function buyItem({ itemId, expectedPrice }, idempotencyKey) {
  return sendJson("POST", "/shop/buy", { itemId, expectedPrice }, idempotencyKey);
}

export function setItemEquipped(itemId, isEquipped) {
  return sendJson(isEquipped ? "PUT" : "DELETE", `/shop/items/${itemId}/equipment`);
}

/** @param {Api.ShopItemInput} input Creates an item when itemId is undefined. */
export function saveShopItem(itemId, input, idempotencyKey) {
  return itemId
    ? sendJson("PUT", `/shop/items/${itemId}`, input)
    : sendJson("POST", "/shop/items", input, idempotencyKey);
}

/** @returns {Promise<Api.PointEntryPage>} */
export function fetchPointEntryPage(after) {
  return fetchJson("/me/point-entries", { after });
}

/** @param {Api.PointGrantInput} input */
export function grantPoints(userId, input, idempotencyKey) {
  return sendJson("POST", `/users/${userId}/point-grants`, input, idempotencyKey);
}
