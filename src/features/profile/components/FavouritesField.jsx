import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import {
  Card,
  Chip,
  ChipRow,
  FieldError,
  IconButton,
  ListRow,
  RowCard,
  SearchField,
  SegmentTabs,
  Typography,
} from "@shared/components";
import { useSearchQuery } from "@shared/hooks";
import { formatRequestError } from "@shared/http";
import { useFavouriteOptions } from "../hooks/useProfileQueries";
import { FAVOURITE_KINDS, getFavouriteKey, sortByKind } from "../services/detailKinds";
import { Thumbnail } from "./Thumbnail";

const KIND_OPTIONS = FAVOURITE_KINDS.map(({ kind, label }) => ({ value: kind, label }));

/** A form field whose value is an array of the API's Favourite. */
export function FavouritesField({ name }) {
  const { field, fieldState } = useController({ name });
  const listOthers = (favourite) =>
    field.value.filter((other) => getFavouriteKey(other) !== getFavouriteKey(favourite));
  return (
    <>
      <FavouritePicker
        onPick={(favourite) => field.onChange([...listOthers(favourite), favourite])}
      />
      <FieldError message={fieldState.error?.message} className="px-1" />
      {field.value.length > 0 && (
        <RowCard>
          {sortByKind(field.value, FAVOURITE_KINDS).map((favourite) => (
            <ListRow
              key={getFavouriteKey(favourite)}
              leading={<Thumbnail uri={favourite.imageUrl} icon={favourite.icon} />}
              label={favourite.name}
              description={favourite.label}
              trailing={
                <IconButton
                  icon={X}
                  label={`Remove ${favourite.name}`}
                  size={18}
                  tone="textMuted"
                  onPress={() => field.onChange(listOthers(favourite))}
                />
              }
            />
          ))}
        </RowCard>
      )}
    </>
  );
}

/** Suggestions are a row above the input, where the keyboard cannot cover them. */
function FavouritePicker({ onPick }) {
  const [kind, setKind] = useState(KIND_OPTIONS[0].value);
  const [text, setText] = useState("");
  const isFreeText = kind === "game";

  function pickFavourite(favourite) {
    setText("");
    onPick(favourite);
  }

  return (
    <Card className="gap-1 pb-3">
      <SegmentTabs options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {isFreeText ? (
        <SuggestionRow
          suggestions={text.trim() ? [{ kind, name: text.trim() }] : []}
          emptyText="Type a name, then tap it here"
          onPick={pickFavourite}
        />
      ) : (
        <SearchSuggestions kind={kind} text={text} onPick={pickFavourite} />
      )}
      <SearchField
        value={text}
        placeholder={isFreeText ? "Name a game" : `Find a ${kind}`}
        className="mx-3"
        onChangeText={setText}
      />
    </Card>
  );
}

function SearchSuggestions({ kind, text, onPick }) {
  const { data, error } = useFavouriteOptions(kind, useSearchQuery(text));
  const pendingText = error ? formatRequestError(error) : "Searching…";
  return (
    <SuggestionRow
      suggestions={data ?? []}
      emptyText={data ? "Nothing found" : pendingText}
      onPick={onPick}
    />
  );
}

function SuggestionRow({ suggestions, emptyText, onPick }) {
  if (suggestions.length === 0) {
    return (
      <View className="min-h-11 justify-center px-4">
        <Typography variant="footnote" tone="textMuted">
          {emptyText}
        </Typography>
      </View>
    );
  }
  return (
    <ChipRow>
      {suggestions.map((favourite) => (
        <Chip
          key={getFavouriteKey(favourite)}
          label={favourite.name}
          aria-label={`Add ${favourite.name}`}
          trailingIcon={Plus}
          onPress={() => onPick(favourite)}
        />
      ))}
    </ChipRow>
  );
}
