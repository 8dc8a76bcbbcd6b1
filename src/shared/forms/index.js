export { FormDateTimeField } from "./FormDateTimeField";
export { FormImageField } from "./FormImageField";
export { FormMarkupField } from "./FormMarkupField";
export { FormScreen } from "./FormScreen";
export { FormSelectField } from "./FormSelectField";
export { FormSwitchField } from "./FormSwitchField";
export { FormTextField } from "./FormTextField";
export { PickerField } from "./PickerField";
export { setRequestErrors, useSchemaForm } from "./useSchemaForm";
