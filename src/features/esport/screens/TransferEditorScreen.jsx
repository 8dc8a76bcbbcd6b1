import { parseISO } from "date-fns/parseISO";
import { useFormContext } from "react-hook-form";
import { z } from "zod";
import {
  buildIdSchema,
  daySchema,
  FormDateTimeField,
  FormSelectField,
  optionalIdSchema,
} from "@shared/forms";
import { buildOptions } from "@shared/options";
import { FormRecordField } from "../components/FormRecordField";
import { RecordEditor } from "../components/RecordEditor";
import { ROLE_LABELS } from "../services/options";

const TRANSFER_TYPE = {
  noun: "transfer",
  collectionPath: "/transfers",
  schema: z.object({
    playerId: buildIdSchema("Choose a player"),
    fromTeamId: optionalIdSchema,
    toTeamId: optionalIdSchema,
    role: z.string(),
    date: daySchema,
  }),
  buildDefaultValues: ({
    player = null,
    fromTeam = null,
    toTeam = null,
    role = "player",
    date,
  }) => ({
    playerId: player,
    fromTeamId: fromTeam,
    toTeamId: toTeam,
    role,
    date: date ? parseISO(date) : new Date(),
  }),
};

export function TransferEditorScreen({ route }) {
  const { transferId, player, toTeam } = route.params ?? {};
  return (
    <RecordEditor
      type={TRANSFER_TYPE}
      recordId={transferId}
      initialRecord={{ player, fromTeam: player?.team, toTeam }}
    >
      <TransferFields />
    </RecordEditor>
  );
}

function TransferFields() {
  const { setValue } = useFormContext();
  return (
    <>
      <FormRecordField
        name="playerId"
        label="Player"
        collectionPath="/players"
        onSelect={(player) => setValue("fromTeamId", player.team ?? null)}
      />
      <FormRecordField
        name="fromTeamId"
        label="Leaves"
        collectionPath="/teams"
        noneLabel="No team"
      />
      <FormRecordField name="toTeamId" label="Joins" collectionPath="/teams" noneLabel="No team" />
      <FormSelectField
        name="role"
        label="Role in the new team"
        options={buildOptions(ROLE_LABELS)}
      />
      <FormDateTimeField name="date" label="Date" mode="date" />
    </>
  );
}
