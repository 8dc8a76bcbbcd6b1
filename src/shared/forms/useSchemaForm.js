import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { playHaptic } from "../feedback";
import { formatRequestError, getErrorBody } from "../http";

/** The zod schema checks presence and converts types. Limits and rules are the server's, shown by setRequestErrors. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Puts a failed request's messages under the form's fields of the same names, or else in `errors.root`. */
export function setRequestErrors(form, error) {
  playHaptic("error");
  const fieldErrors = Object.entries(getErrorBody(error)?.fields ?? {}).filter(
    ([name]) => name in form.getValues(),
  );
  for (const [name, message] of fieldErrors) {
    form.setError(name, { message });
  }
  if (fieldErrors.length === 0) {
    form.setError("root", { message: formatRequestError(error) });
  }
}
