import { useWatch } from "react-hook-form";
import { z } from "zod";
import { Card, Typography, UserAvatar } from "@shared/components";
import {
  buildImageFieldValue,
  buildIntegerSchema,
  FormImageField,
  FormQueryBoundary,
  FormScreen,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  imageIdSchema,
  useSchemaForm,
} from "@shared/forms";
import { buildDefinitionOptions } from "@shared/options";
import { useCurrentUser } from "@shared/session";
import { useSaveShopItem } from "../hooks/useShopMutations";
import { useShopItems } from "../hooks/useShopQueries";
import { ITEM_KINDS } from "../services/itemKinds";

const itemSchema = z.object({
  kind: z.string(),
  name: z.string().trim().min(1, "Enter a name"),
  price: buildIntegerSchema("Enter a whole number of points"),
  imageId: imageIdSchema,
  isOnSale: z.boolean(),
});

const NEW_ITEM = { kind: "hat", name: "", price: "", isOnSale: true };
const KIND_OPTIONS = buildDefinitionOptions(ITEM_KINDS);

export function ShopItemEditorScreen({ route }) {
  const itemId = route.params?.itemId;
  const title = itemId ? "Edit item" : "New item";
  return (
    <FormQueryBoundary query={useShopItems()} title={title} glow="gold">
      {(items) => (
        <ItemForm
          title={title}
          item={items.find(({ id }) => id === itemId) ?? { ...NEW_ITEM, id: itemId }}
        />
      )}
    </FormQueryBoundary>
  );
}

function ItemForm({ title, item }) {
  const user = useCurrentUser();
  const form = useSchemaForm(itemSchema, {
    kind: item.kind,
    name: item.name,
    price: String(item.price),
    imageId: buildImageFieldValue(item.imageId, item.imageUrl),
    isOnSale: item.isOnSale,
  });
  const [kind, [image]] = useWatch({ control: form.control, name: ["kind", "imageId"] });
  const { mutateAsync: saveItem } = useSaveShopItem(item.id);

  return (
    <FormScreen form={form} title={title} glow="gold" onSubmit={saveItem}>
      {!item.id && <FormSelectField name="kind" label="Kind" options={KIND_OPTIONS} />}
      <FormTextField name="name" label="Name" />
      <FormTextField name="price" label="Price in points" inputMode="numeric" />
      <FormSwitchField
        name="isOnSale"
        label="On sale"
        description="Owners keep an item that is off sale"
      />
      {kind !== "gold_nick" && <FormImageField name="imageId" label="Picture" />}
      {kind === "hat" && user && (
        <Card className="items-center gap-3 p-4 pt-11">
          <UserAvatar user={{ ...user, hatUrl: image?.thumbnailUrl }} size={80} />
          <Typography variant="metadata" tone="textMuted" className="text-center">
            A hat fits best as a transparent PNG, 3 wide by 2 high.
          </Typography>
        </Card>
      )}
    </FormScreen>
  );
}
