import { useState } from "react";
import useRunAction from "./useRunAction";

// Form state together with the action that submits it. A failed submit keeps the values.
export default function useEditForm(initialValues) {
  const [pristineValues] = useState(initialValues);
  const [values, setValues] = useState(pristineValues);
  const submission = useRunAction();

  function updateValues(changes) {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
    submission.clearError();
  }

  return {
    values,
    updateValues,
    submission,
    isDirty: JSON.stringify(values) !== JSON.stringify(pristineValues),
    getFieldProps: (name) => ({
      value: values[name],
      error: submission.fieldErrors[name],
      onChange: (value) => updateValues({ [name]: value }),
    }),
  };
}
