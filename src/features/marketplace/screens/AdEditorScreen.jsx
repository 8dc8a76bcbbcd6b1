import { z } from "zod";
import { TileGrid } from "@shared/components";
import {
  FormImageField,
  FormMarkupField,
  FormQueryBoundary,
  FormScreen,
  FormSelectField,
  FormTextField,
  useSchemaForm,
} from "@shared/forms";
import { useSaveAd } from "../hooks/useAdMutations";
import { useEditedAd } from "../hooks/useAdQueries";
import { DEFAULT_CURRENCY, formatPriceInput, listCurrencies, parsePrice } from "../services/prices";

const MAX_PHOTO_COUNT = 5;
const NEW_AD = { title: "", price: "", currency: DEFAULT_CURRENCY, photos: [], body: "" };

const adSchema = z.object({
  title: z.string().trim().min(1, "Enter a title"),
  price: z
    .string()
    .transform((text) => parsePrice(text))
    .pipe(z.string(`Enter a number with up to two decimals, such as ${formatPriceInput("49.90")}`)),
  currency: z.string(),
  photos: z.array(z.any()),
  body: z.string().trim().min(1, "Describe what you’re selling"),
});

export function AdEditorScreen({ navigation, route }) {
  if (route.params?.adId) {
    return <ExistingAdForm adId={route.params.adId} />;
  }
  return (
    <AdForm
      ad={NEW_AD}
      title="New ad"
      submitLabel="Publish"
      onSuccess={({ id }) => navigation.replace("Ad", { adId: id })}
    />
  );
}

function ExistingAdForm({ adId }) {
  return (
    <FormQueryBoundary query={useEditedAd(adId)} title="Edit ad" glow="teal">
      {(ad) => <AdForm ad={ad} title="Edit ad" />}
    </FormQueryBoundary>
  );
}

function AdForm({ ad, ...screenProps }) {
  const { title, price, currency, photos, body } = ad;
  const form = useSchemaForm(adSchema, {
    title,
    price: formatPriceInput(price),
    currency,
    photos,
    body,
  });
  const { mutateAsync: saveAd } = useSaveAd(ad.id);
  const currencyOptions = listCurrencies(currency).map((code) => ({ value: code, label: code }));

  function submitValues({ photos: uploadedPhotos, ...fields }) {
    return saveAd({ ...fields, photoIds: uploadedPhotos.map((photo) => photo.id) });
  }

  return (
    <FormScreen form={form} glow="teal" onSubmit={submitValues} {...screenProps}>
      <FormImageField name="photos" label="Photos" maxCount={MAX_PHOTO_COUNT} />
      <FormTextField name="title" label="Title" />
      <TileGrid columnCount={2}>
        <FormTextField name="price" label="Price" inputMode="decimal" hint="0 gives it away" />
        <FormSelectField name="currency" label="Currency" options={currencyOptions} />
      </TileGrid>
      <FormMarkupField
        name="body"
        label="Description"
        placeholder="Condition, what’s included, pick-up or post"
      />
    </FormScreen>
  );
}
