import Plus from "lucide-react-native/icons/plus";
import { useFieldArray, useFormContext, useFormState } from "react-hook-form";
import { View } from "react-native";
import {
  ActionButton,
  Card,
  confirmAction,
  FieldError,
  SectionHeader,
  Typography,
} from "@shared/components";
import { FormSelectField } from "@shared/forms";
import { useIsLargeText, useIsSmallPhone } from "@shared/hooks";
import { buildMapScoreValues, hasTypedScores } from "../services/resultForm";
import { FormNumberInput } from "./FormNumberInput";
import { MapNameField } from "./MapNameField";
import { RoundFormatFields } from "./RoundFormatFields";
import { TeamLabel } from "./TeamLabel";

const PERIODS = [
  { fieldPrefix: "h1", heading: "1st", name: "first half" },
  { fieldPrefix: "h2", heading: "2nd", name: "second half" },
  { fieldPrefix: "overtime", heading: "OT", name: "overtime" },
];

/** Edits the form's `maps`, whose schema is mapScoresSchema. */
export function MapScoreFields({ match }) {
  const { fields, append, remove } = useFieldArray({ name: "maps" });
  const { getValues } = useFormContext();
  const sideOptions = [
    { value: "ct", label: match.teamA.name },
    { value: "t", label: match.teamB.name },
    { value: "", label: "Not known" },
  ];

  async function removeMap(index) {
    const isConfirmed =
      !hasTypedScores(getValues(`maps.${index}`)) ||
      (await confirmAction({
        title: `Remove map ${index + 1}?`,
        message: "Its scores go with it.",
        confirmLabel: "Remove map",
      }));
    if (isConfirmed) remove(index);
  }

  return (
    <>
      {fields.map((field, index) => (
        <View key={field.id} className="gap-2">
          <SectionHeader
            title={`Map ${index + 1}`}
            linkLabel="Remove"
            onLinkPress={() => removeMap(index)}
          />
          <MapNameField name={`maps.${index}.mapName`} />
          <ScoreTable match={match} index={index} />
          <FormSelectField
            name={`maps.${index}.startingSideA`}
            label="Starts as CT"
            options={sideOptions}
          />
          <RoundFormatFields namePrefix={`maps.${index}.`} />
        </View>
      ))}
      {fields.length < match.bestOf && (
        <ActionButton
          variant="secondary"
          icon={Plus}
          label="Add map"
          onPress={() => append(buildMapScoreValues(match), { shouldFocus: false })}
        />
      )}
    </>
  );
}

function ScoreTable({ match, index }) {
  const isLargeText = useIsLargeText();
  const isNameShort = useIsSmallPhone() && !isLargeText;
  const mapErrors = useFormState().errors.maps?.[index] ?? {};
  const scoreError = PERIODS.map(
    ({ fieldPrefix }) => mapErrors[`${fieldPrefix}A`] ?? mapErrors[`${fieldPrefix}B`],
  ).find(Boolean);
  return (
    <Card className="gap-2 p-3">
      <View aria-hidden className="flex-row justify-end gap-2">
        {PERIODS.map(({ heading }) => (
          <Typography
            key={heading}
            variant="overline"
            tone="textMuted"
            className="w-14 text-center"
          >
            {heading}
          </Typography>
        ))}
      </View>
      {Object.entries({ A: match.teamA, B: match.teamB }).map(([side, team]) => (
        <View key={side} className="flex-row flex-wrap items-center justify-end gap-2">
          <TeamLabel team={team} text={isNameShort ? team.tag : team.name} />
          {PERIODS.map(({ fieldPrefix, name }) => (
            <FormNumberInput
              key={name}
              name={`maps.${index}.${fieldPrefix}${side}`}
              label={`Map ${index + 1}, ${team.name}, ${name}`}
              placeholder="0"
              maxLength={3}
              className="w-14"
            />
          ))}
        </View>
      ))}
      <FieldError message={scoreError?.message} />
    </Card>
  );
}
