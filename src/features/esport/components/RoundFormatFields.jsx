import { TileGrid } from "@shared/components";
import { FormTextField } from "@shared/forms";

export function RoundFormatFields({ namePrefix = "" }) {
  return (
    <TileGrid columnCount={2}>
      <FormTextField
        name={`${namePrefix}roundsPerHalf`}
        label="Rounds per half"
        inputMode="numeric"
      />
      <FormTextField
        name={`${namePrefix}overtimeRoundsPerHalf`}
        label="Per overtime half"
        inputMode="numeric"
      />
    </TileGrid>
  );
}
