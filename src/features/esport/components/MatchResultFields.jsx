import { useWatch } from "react-hook-form";
import { FormSelectField } from "@shared/forms";
import { buildOptions } from "@shared/options";
import { MapScoreFields } from "./MapScoreFields";

/** The fields of resultSchema. */
export function MatchResultFields({ match, statusOptions }) {
  const isFinished = useWatch({ name: "status" }) === "finished";
  return (
    <>
      <FormSelectField name="status" label="Status" options={statusOptions} />
      {isFinished && (
        <FormSelectField
          name="forfeitedBy"
          label="Forfeited by"
          options={buildOptions({ "": "Nobody", a: match.teamA.name, b: match.teamB.name })}
        />
      )}
      <MapScoreFields match={match} />
    </>
  );
}
