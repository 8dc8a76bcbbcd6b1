export {
  buildIdSchema,
  buildIntegerSchema,
  buildOptionalIntegerSchema,
  daySchema,
  imageIdSchema,
  optionalIdSchema,
} from "./fieldSchemas";
export { FormDateTimeField } from "./FormDateTimeField";
export { FormFileField } from "./FormFileField";
export { buildImageFieldValue, FormImageField } from "./FormImageField";
export { FormMarkupField } from "./FormMarkupField";
export { FORM_QUERY_OPTIONS, FormQueryBoundary } from "./FormQueryBoundary";
export { FormRadioField } from "./FormRadioField";
export { FormScreen } from "./FormScreen";
export { FormSelectField } from "./FormSelectField";
export { FormSwitchField } from "./FormSwitchField";
export { FormTextField } from "./FormTextField";
export { PickerField } from "./PickerField";
export { ResourceEditor } from "./ResourceEditor";
export { ResourceMenu } from "./ResourceMenu";
export { setRequestErrors, useSchemaForm } from "./useSchemaForm";
