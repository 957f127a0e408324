import { useState } from "react";
import CheckboxRow from "../CheckboxRow";
import TextField from "../TextField";

// Each of `fields` is {name, label, hint?}.
export default function PassphraseFields({ form, fields }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      {fields.map(({ name, ...fieldProps }) => (
        <TextField
          key={name}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          autoComplete="off"
          {...fieldProps}
          {...form.getFieldProps(name)}
        />
      ))}
      <CheckboxRow label="Show passphrase" value={isVisible} onChange={setIsVisible} />
    </>
  );
}
