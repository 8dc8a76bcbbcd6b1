import { z } from "zod";
import {
  FormFileField,
  FormMarkupField,
  FormTextField,
  optionalIdSchema,
  ResourceEditor,
} from "@shared/forms";
import { DOWNLOADS } from "../services/catalogResources";

const downloadSchema = z.object({
  title: z.string().trim().min(1, "Enter a title"),
  version: z.string(),
  body: z.string(),
  fileId: optionalIdSchema,
  url: z.string(),
});

function buildDefaultValues({ title = "", version = "", body = "", file = null, url = "" } = {}) {
  return { title, version, body, fileId: file, url: file ? "" : url };
}

export function DownloadEditorScreen({ route }) {
  return (
    <ResourceEditor
      resource={DOWNLOADS}
      rowId={route.params?.downloadId}
      noun="download"
      glow="blue"
      schema={downloadSchema}
      buildDefaultValues={buildDefaultValues}
    >
      <FormTextField name="title" label="Title" />
      <FormTextField name="version" label="Version" autoCapitalize="none" />
      <FormFileField name="fileId" label="File" />
      <FormTextField
        name="url"
        label="Link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Instead of a file, when it is hosted elsewhere."
      />
      <FormMarkupField name="body" label="Description" />
    </ResourceEditor>
  );
}
