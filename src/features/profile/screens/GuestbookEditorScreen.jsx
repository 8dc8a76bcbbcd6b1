import { z } from "zod";
import { FormMarkupField, FormQueryBoundary, FormScreen, useSchemaForm } from "@shared/forms";
import { useEditedGuestbookEntry, useSaveGuestbookEntry } from "../hooks/useGuestbook";

const entrySchema = z.object({ body: z.string() });

export function GuestbookEditorScreen({ route }) {
  const { userId, username, entryId } = route.params;
  return entryId ? (
    <StoredEntryForm entryId={entryId} />
  ) : (
    <EntryForm
      title="Sign the guestbook"
      subtitle={username}
      submitLabel="Sign"
      entry={{ profileId: userId, body: "" }}
    />
  );
}

function StoredEntryForm({ entryId }) {
  return (
    <FormQueryBoundary query={useEditedGuestbookEntry(entryId)} title="Edit entry">
      {(entry) => <EntryForm title="Edit entry" entry={entry} />}
    </FormQueryBoundary>
  );
}

function EntryForm({ entry, ...formScreenProps }) {
  const form = useSchemaForm(entrySchema, { body: entry.body });
  const { mutateAsync: saveEntry } = useSaveGuestbookEntry();
  return (
    <FormScreen
      form={form}
      onSubmit={({ body }) => saveEntry({ userId: entry.profileId, entryId: entry.id, body })}
      {...formScreenProps}
    >
      <FormMarkupField
        autoFocus
        name="body"
        label="Your entry"
        hint="Everyone who opens this profile can read it"
      />
    </FormScreen>
  );
}
