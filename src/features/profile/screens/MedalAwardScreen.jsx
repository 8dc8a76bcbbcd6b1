import Medal from "lucide-react-native/icons/medal";
import { z } from "zod";
import { ActionButton, EmptyPlaceholder } from "@shared/components";
import {
  FormDateTimeField,
  FormQueryBoundary,
  FormRadioField,
  FormScreen,
  useSchemaForm,
} from "@shared/forms";
import { openScreen } from "@shared/navigation";
import { MedalIcon } from "../components/MedalIcon";
import { useAwardMedal, useMedals } from "../hooks/useMedals";

const TITLE = "Award a medal";
const awardSchema = z.object({ medalId: z.string("Choose a medal"), awardedAt: z.date() });

export function MedalAwardScreen({ route }) {
  const { userId, username } = route.params;
  const form = useSchemaForm(awardSchema, { medalId: null, awardedAt: new Date() });
  const { mutateAsync: submitAward } = useAwardMedal();
  return (
    <FormQueryBoundary query={useMedals()} title={TITLE} glow="gold">
      {(medals) => (
        <FormScreen
          form={form}
          title={TITLE}
          subtitle={username}
          glow="gold"
          submitLabel="Award"
          onSubmit={(values) => submitAward({ userId, ...values })}
        >
          <FormDateTimeField name="awardedAt" label="Date" mode="date" />
          {medals.length === 0 ? (
            <EmptyPlaceholder
              isCompact
              icon={Medal}
              title="No medals yet"
              message="Create one, and then award it here."
            />
          ) : (
            <FormRadioField name="medalId" label="Medal" options={medals.map(buildOption)} />
          )}
          <ActionButton
            variant="outline"
            label="Manage medals"
            onPress={() => openScreen("MedalList")}
          />
        </FormScreen>
      )}
    </FormQueryBoundary>
  );
}

function buildOption(medal) {
  return {
    value: medal.id,
    label: medal.name,
    description: medal.description,
    trailing: <MedalIcon uri={medal.iconUrl} size={40} />,
  };
}
