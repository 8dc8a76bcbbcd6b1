import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { z } from "zod";
import { TeamRow } from "@features/esport";
import { Icon, OptionSheet, RowCard, Typography } from "@shared/components";
import { FormQueryBoundary, FormScreen, useSchemaForm } from "@shared/forms";
import { useDisclosure } from "@shared/hooks";
import { useSetSeeds } from "../hooks/useTournamentMutations";
import { useTournamentEntries } from "../hooks/useTournamentQueries";

const seedsSchema = z
  .object({ entries: z.array(z.any()) })
  .transform(({ entries }) => entries.map(({ team }) => team.id));

export function TournamentSeedsScreen({ route }) {
  const { tournamentId } = route.params;
  const entriesQuery = useTournamentEntries(tournamentId);
  // The key restarts the form when a team has signed up or withdrawn.
  const buildFormKey = (entries) =>
    entries
      .map(({ team }) => team.id)
      .sort()
      .join();
  return (
    <FormQueryBoundary query={entriesQuery} title="Seeds" glow="violet">
      {({ items }) => (
        <SeedsForm key={buildFormKey(items)} tournamentId={tournamentId} entries={items} />
      )}
    </FormQueryBoundary>
  );
}

function SeedsForm({ tournamentId, entries }) {
  const form = useSchemaForm(seedsSchema, { entries });
  const { fields, move } = useFieldArray({ control: form.control, name: "entries" });
  const sheet = useDisclosure();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { mutateAsync: saveSeeds } = useSetSeeds(tournamentId);

  function selectEntry(index) {
    setSelectedIndex(index);
    sheet.onOpen();
  }

  return (
    <FormScreen form={form} title="Seeds" glow="violet" onSubmit={saveSeeds}>
      <Typography variant="footnote" tone="textSecondary">
        Tap a team to give it another seed. The top seeds get the byes and meet last.
      </Typography>
      <RowCard>
        {fields.map(({ id, team }, index) => (
          <TeamRow
            key={id}
            team={team}
            position={index + 1}

            trailing={<Icon icon={ArrowUpDown} size={18} tone="textMuted" />}
            onPress={() => selectEntry(index)}
          />
        ))}
      </RowCard>
      <OptionSheet
        {...sheet}
        title="Move to"
        options={fields.map((_, index) => ({ value: index, label: `Seed ${index + 1}` }))}
        value={selectedIndex}
        onChange={(index) => move(selectedIndex, index)}
      />
    </FormScreen>
  );
}
