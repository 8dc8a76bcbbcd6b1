import Lock from "lucide-react-native/icons/lock";
import Pin from "lucide-react-native/icons/pin";
import { z } from "zod";
import {
  FormQueryBoundary,
  FormScreen,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  useSchemaForm,
} from "@shared/forms";
import { useSections, useTopic } from "../hooks/useForumQueries";
import { useUpdateTopic } from "../hooks/useStaffMutations";

const SCREEN_PROPS = { title: "Topic settings", glow: "blue" };
const settingsSchema = z.object({
  title: z.string(),
  sectionId: z.string(),
  pinned: z.boolean(),
  locked: z.boolean(),
});

export function TopicSettingsScreen({ route }) {
  const topicQuery = useTopic(route.params.topicId);
  return (
    <FormQueryBoundary query={topicQuery} {...SCREEN_PROPS}>
      {(topic) => <TopicSettingsForm topic={topic} />}
    </FormQueryBoundary>
  );
}

function TopicSettingsForm({ topic }) {
  const { title, sectionId, pinned, locked } = topic;
  const form = useSchemaForm(settingsSchema, { title, sectionId, pinned, locked });
  const { mutateAsync: updateTopic } = useUpdateTopic(topic.id);
  const { data: sections = [] } = useSections();
  const sectionOptions = sections
    .filter((section) => section.kind !== "team" || section.id === sectionId)
    .map((section) => ({ value: section.id, label: section.title }));
  return (
    <FormScreen form={form} {...SCREEN_PROPS} onSubmit={updateTopic}>
      <FormTextField name="title" label="Title" />
      <FormSelectField name="sectionId" label="Section" options={sectionOptions} />
      <FormSwitchField
        name="pinned"
        icon={Pin}
        label="Pinned"
        description="Stays at the top of its section"
      />
      <FormSwitchField
        name="locked"
        icon={Lock}
        label="Locked"
        description="Only moderators can reply"
      />
    </FormScreen>
  );
}
