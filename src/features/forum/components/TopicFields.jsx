import { useController, useFormContext } from "react-hook-form";
import { View } from "react-native";
import { FieldError, PlainTextInput, SelectChip, Typography } from "@shared/components";
import { useSections } from "../hooks/useForumQueries";

/** The section and the title of a new topic. */
export function TopicFields() {
  const { data: sections = [] } = useSections();
  const { setFocus } = useFormContext();
  const { field: sectionField, fieldState: sectionState } = useController({ name: "sectionId" });
  const { field: titleField, fieldState: titleState } = useController({ name: "title" });
  const sectionOptions = sections.map((section) => ({ value: section.id, label: section.title }));
  return (
    <View className="mx-4 border-b border-borderSubtle">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Typography variant="footnote" tone="textMuted">
          Post in
        </Typography>
        <SelectChip
          title="Section"
          options={sectionOptions}
          value={sectionField.value}
          onChange={sectionField.onChange}
        />
      </View>
      <FieldError message={sectionState.error?.message} />
      <PlainTextInput
        aria-label="Title"
        placeholder="Title"
        className="min-h-12 p-0"
        fontClassName="font-strong text-title"
        enterKeyHint="next"
        submitBehavior="submit"
        value={titleField.value}
        onChangeText={titleField.onChange}
        onSubmitEditing={() => setFocus("body")}
      />
      <FieldError message={titleState.error?.message} className="pb-2" />
    </View>
  );
}
