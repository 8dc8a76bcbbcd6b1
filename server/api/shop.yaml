openapi: 3.0.3
info: { title: Shop, version: 1.0.0 }
paths:
  /shop/items:
    get:
      operationId: listShopItems
      summary: Lists the items on sale and those that the viewer owns. Moderators see every item.
      security: [{}, { bearerAuth: [] }]
      responses:
        "200":
          description: The items by ascending price.
          content: { application/json: { schema: { $ref: "#/components/schemas/ShopItemList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createShopItem
      summary: Adds an item. There is at most one gold nickname.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ShopItemInput" } } }
      responses:
        "201":
          description: The item.
          content: { application/json: { schema: { $ref: "#/components/schemas/ShopItem" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /shop/items/{id}:
    put:
      operationId: updateShopItem
      summary: Replaces an item's fields. Its kind cannot change.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ShopItemInput" } } }
      responses:
        "204": { description: The item is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /shop/items/{id}/equipment:
    put:
      operationId: equipShopItem
      summary: Shows an owned hat or cover in place of the current one.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The item is equipped. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: unequipShopItem
      summary: Stops showing a hat or cover.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The item is not equipped. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /shop/buy:
    post:
      operationId: buyItem
      summary: Debits the price, records the purchase and equips the item in one transaction.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PurchaseInput" } } }
      responses:
        "200":
          description: The balance after the purchase.
          content: { application/json: { schema: { $ref: "#/components/schemas/PurchaseResult" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    ShopItemKind:
      type: string
      description: An item of kind other is a profile cover.
      enum: [hat, gold_nick, other]
    ShopItem:
      type: object
      required: [id, kind, name, price, isOnSale, isOwned, isEquipped]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/ShopItemKind" }
        name: { type: string }
        price: { type: integer, format: int32 }
        imageId: { type: string, format: uuid }
        imageUrl: { type: string }
        isOnSale: { type: boolean }
        isOwned: { type: boolean }
        isEquipped: { type: boolean }
    ShopItemList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ShopItem" } }
        nextCursor: { type: string, nullable: true, description: Always null. }
    ShopItemInput:
      type: object
      required: [kind, name, price, isOnSale]
      properties:
        kind: { allOf: [{ $ref: "#/components/schemas/ShopItemKind" }], x-oapi-codegen-extra-tags: { validate: "enum" } }
        name: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        price: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=0,max=1000000" } }
        imageId: { type: string, format: uuid }
        isOnSale: { type: boolean }
    PurchaseInput:
      type: object
      required: [itemId]
      properties:
        itemId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: "required" } }
        expectedPrice: { type: integer, format: int32, description: The price that the user confirmed. Another price refuses the purchase. }
    PurchaseResult:
      type: object
      required: [points]
      properties:
        points: { type: integer, format: int32 }
