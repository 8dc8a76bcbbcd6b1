import { useWatch } from "react-hook-form";
import { z } from "zod";
import { BRACKET_FORMAT_LABELS, buildBestOfOptions, RecordEditor } from "@features/esport";
import {
  buildIntegerSchema,
  FormDateTimeField,
  FormSelectField,
  FormTextField,
} from "@shared/forms";
import { buildOptions } from "@shared/options";

const BEST_OF_OPTIONS = buildBestOfOptions([1, 3, 5]);

const ROUND_INTERVAL_OPTIONS = [
  { value: 60, label: "1 hour" },
  { value: 180, label: "3 hours" },
  { value: 1440, label: "1 day" },
  { value: 10080, label: "1 week" },
];

const DEFAULT_RULES = {
  format: "single_elimination",
  capacity: 16,
  bestOf: 1,
  finalBestOf: 3,
  roundsPerHalf: 12,
  roundIntervalMinutes: 60,
  championPoints: 100,
};

const RULES_TYPE = {
  noun: "rules",
  collectionPath: "/tournaments",
  editPathSuffix: "/rules",
  schema: z.object({
    format: z.string(),
    capacity: buildIntegerSchema("Enter a number of teams"),
    signUpEndsAt: z.date(),
    bestOf: z.number(),
    finalBestOf: z.number(),
    roundsPerHalf: buildIntegerSchema("Enter a number of rounds"),
    roundIntervalMinutes: z.number(),
    championPoints: buildIntegerSchema("Enter a number of points"),
  }),
  buildDefaultValues: ({ rules = DEFAULT_RULES, startsAt }) => ({
    ...rules,
    capacity: String(rules.capacity),
    signUpEndsAt: new Date(rules.signUpEndsAt ?? startsAt),
    roundsPerHalf: String(rules.roundsPerHalf),
    championPoints: String(rules.championPoints),
  }),
};

export function TournamentRulesScreen({ route }) {
  return (
    <RecordEditor type={RULES_TYPE} recordId={route.params.tournamentId}>
      <RuleFields />
    </RecordEditor>
  );
}

function RuleFields() {
  const hasFinal = useWatch({ name: "format" }) !== "round_robin";
  return (
    <>
      <FormSelectField name="format" label="Format" options={buildOptions(BRACKET_FORMAT_LABELS)} />
      <FormTextField
        name="capacity"
        label="Capacity"
        hint="From 2 to 64 teams"
        inputMode="numeric"
      />
      <FormDateTimeField name="signUpEndsAt" label="Sign-up ends" />
      <FormSelectField name="bestOf" label="Matches" options={BEST_OF_OPTIONS} />
      {hasFinal && (
        <FormSelectField name="finalBestOf" label="Grand final" options={BEST_OF_OPTIONS} />
      )}
      <FormTextField
        name="roundsPerHalf"
        label="Rounds per half"
        hint="12 in CS2, 15 in CS 1.6"
        inputMode="numeric"
      />
      <FormSelectField
        name="roundIntervalMinutes"
        label="Time between a team’s matches"
        options={ROUND_INTERVAL_OPTIONS}
      />
      <FormTextField
        name="championPoints"
        label="Points for each champion"
        hint="Second place gets half, and third a quarter"
        inputMode="numeric"
      />
    </>
  );
}
