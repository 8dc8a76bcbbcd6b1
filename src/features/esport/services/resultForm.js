import { z } from "zod";
import { buildIntegerSchema, buildOptionalIntegerSchema } from "@shared/forms";

export const roundFormatShape = {
  roundsPerHalf: buildIntegerSchema("Enter a number of rounds"),
  overtimeRoundsPerHalf: buildIntegerSchema("Enter a number of rounds"),
};

export function buildRoundFormatValues({ roundsPerHalf = 12, overtimeRoundsPerHalf = 3 }) {
  return {
    roundsPerHalf: String(roundsPerHalf),
    overtimeRoundsPerHalf: String(overtimeRoundsPerHalf),
  };
}

const SCORE_FIELD_NAMES = ["h1A", "h1B", "h2A", "h2B", "overtimeA", "overtimeB"];
const scoreSchema = buildOptionalIntegerSchema("Enter scores as whole numbers", 0);

/** The schema of MapScoreFields. Its output is the API's list of MatchMap. */
const mapScoresSchema = z.array(
  z.object({
    mapName: z.string(),
    startingSideA: z.string().transform((side) => side || undefined),
    ...roundFormatShape,
    ...Object.fromEntries(SCORE_FIELD_NAMES.map((name) => [name, scoreSchema])),
  }),
);

/** Returns the form values of a MatchMap. Given a Match, it returns an unplayed map in that match's format. */
export function buildMapScoreValues(map) {
  return {
    mapName: map.mapName ?? "",
    startingSideA: map.startingSideA ?? "",
    ...buildRoundFormatValues(map),
    ...Object.fromEntries(SCORE_FIELD_NAMES.map((name) => [name, String(map[name] || "")])),
  };
}

export function hasTypedScores(mapValues) {
  return SCORE_FIELD_NAMES.some((name) => mapValues[name] !== "");
}

/** The schema of MatchResultFields. buildResultInput converts its output. */
export const resultSchema = z.object({
  status: z.string(),
  forfeitedBy: z.string(),
  maps: mapScoresSchema,
});

export function buildResultValues({ status, forfeitedBy = "", maps }) {
  return { status, forfeitedBy, maps: maps.map(buildMapScoreValues) };
}

/** Returns the API's MatchResultInput. */
export function buildResultInput({ status, forfeitedBy, maps }) {
  return status === "finished" && forfeitedBy ? { status, maps, forfeitedBy } : { status, maps };
}
