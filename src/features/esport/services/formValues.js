import { z } from "zod";

/** Returns the schema of a typed whole number. It ignores the separators of thousands, as in "1,942". */
export function buildIntegerSchema(message) {
  return z
    .string()
    .transform((text) => text.trim().replace(/[\s,.](?=\d{3}$)/, ""))
    .pipe(
      z
        .string()
        .regex(/^\d{1,6}$/, message)
        .transform(Number),
    );
}

/** The schema of an optional FormRecordField. Its output is the record's ID. */
export const optionalRecordSchema = z.any().transform((record) => record?.id);

export function buildRecordSchema(message) {
  return optionalRecordSchema.pipe(z.string(message));
}

/** The schema of a FormImageField with one image. Its output is the upload's ID. */
export const imageSchema = z.array(z.any()).transform(([image]) => image?.id);

export function buildImageValue(id, thumbnailUrl) {
  return id ? [{ id, thumbnailUrl }] : [];
}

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
// An empty score is 0.
const scoreSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, "Enter scores as whole numbers")
  .transform(Number);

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

/** The schema of TeamFields. Its output is the API's TeamInput. */
export const teamSchema = z.object({
  name: z.string().trim().min(1, "Enter the team’s name"),
  tag: z.string().trim().min(1, "Enter a short tag"),
  game: z.string().trim().min(1, "Enter the game"),
  color: z.string(),
  logoId: imageSchema,
});

export function buildTeamValues({
  name = "",
  tag = "",
  game = "",
  color = "slate",
  logoId,
  logoUrl,
}) {
  return { name, tag, game, color, logoId: buildImageValue(logoId, logoUrl) };
}
