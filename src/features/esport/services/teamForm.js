import { z } from "zod";
import { buildImageFieldValue, imageIdSchema } from "@shared/forms";

/** The schema of TeamFields. Its output is the API's TeamInput. */
export const teamSchema = z.object({
  name: z.string().trim().min(1, "Enter the team’s name"),
  tag: z.string().trim().min(1, "Enter a short tag"),
  game: z.string().trim().min(1, "Enter the game"),
  color: z.string(),
  logoId: imageIdSchema,
});

export function buildTeamValues({
  name = "",
  tag = "",
  game = "",
  color = "slate",
  logoId,
  logoUrl,
}) {
  return { name, tag, game, color, logoId: buildImageFieldValue(logoId, logoUrl) };
}
