import { useState } from "react";
import { ENTRY_KINDS } from "../../constants/entryKinds";
import ChoiceGroup from "../ChoiceGroup";
import ListRow from "../ListRow";
import SegmentedTabs from "../SegmentedTabs";

const SIDE_TABS = [
  { value: "work", label: "My work" },
  { value: "paid", label: "From a stub" },
];

function listKindChoices(side) {
  return Object.entries(ENTRY_KINDS)
    .filter(([, kind]) => kind.side === side)
    .map(([value, { label }]) => ({ value, label }));
}

export default function KindPicker({ value, error, onChange, initialSide = "work" }) {
  const [isOpen, setIsOpen] = useState(value === null);
  const [side, setSide] = useState(value === null ? initialSide : ENTRY_KINDS[value].side);

  function selectKind(kind) {
    onChange(kind);
    setIsOpen(false);
  }

  if (!isOpen) {
    const { icon, label } = ENTRY_KINDS[value];
    return (
      <ListRow
        icon={icon}
        title={label}
        description="Change what this is"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <>
      <SegmentedTabs tabs={SIDE_TABS} value={side} onChange={setSide} />
      <ChoiceGroup
        label="What is this figure?"
        isCompact
        choices={listKindChoices(side)}
        value={value}
        error={error}
        onChange={selectKind}
      />
    </>
  );
}
