import { z } from "zod";
import { buildBestOfOptions, FormRecordField } from "@features/esport";
import {
  buildIdSchema,
  buildIntegerSchema,
  FormDateTimeField,
  FormQueryBoundary,
  FormScreen,
  FormSelectField,
  FormTextField,
  useSchemaForm,
} from "@shared/forms";
import { useClanFormSubmit } from "../hooks/useClanMutations";
import { useCaptainedTeams, useClan } from "../hooks/useClanQueries";
import { createChallenge } from "../services/challengeRequests";

const TITLE = "New challenge";

const challengeSchema = z.object({
  challengerId: z.string("Choose a clan that you captain"),
  opponentId: buildIdSchema("Choose an opponent"),
  startsAt: z.date("Choose the start time"),
  bestOf: z.number(),
  roundsPerHalf: buildIntegerSchema("Enter a number of rounds"),
});

/** The route's teamId is the challenger when the user captains it, and otherwise the opponent. */
export function ClanChallengeEditorScreen({ navigation, route }) {
  const clanQuery = useClan(route.params.teamId);
  const ownTeams = useCaptainedTeams();
  const openChallenge = ({ id }) => navigation.replace("ClanChallenge", { challengeId: id });
  return (
    <FormQueryBoundary query={clanQuery} title={TITLE} glow="violet">
      {({ clan }) => <ChallengeForm clan={clan} ownTeams={ownTeams} onSuccess={openChallenge} />}
    </FormQueryBoundary>
  );
}

function ChallengeForm({ clan, ownTeams, onSuccess }) {
  const isOwnClan = clan.ownRole === "captain";
  const form = useSchemaForm(challengeSchema, {
    challengerId: isOwnClan ? clan.id : ownTeams[0]?.id,
    opponentId: isOwnClan ? null : clan,
    startsAt: null,
    bestOf: 1,
    roundsPerHalf: "12",
  });
  const submitChallenge = useClanFormSubmit(createChallenge, "Challenge sent");
  return (
    <FormScreen
      form={form}
      title={TITLE}
      glow="violet"
      submitLabel="Send"
      onSubmit={submitChallenge}
      onSuccess={onSuccess}
    >
      <FormSelectField
        name="challengerId"
        label="Your clan"
        options={ownTeams.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormRecordField
        name="opponentId"
        label="Opponent"
        collectionPath="/clans"
        excludedIds={ownTeams.map(({ id }) => id)}
      />
      <FormDateTimeField name="startsAt" label="Start" />
      <FormSelectField name="bestOf" label="Format" options={buildBestOfOptions([1, 2, 3, 5])} />
      <FormTextField
        name="roundsPerHalf"
        label="Rounds per half"
        hint="12 in CS2, 15 in CS 1.6"
        inputMode="numeric"
      />
    </FormScreen>
  );
}
