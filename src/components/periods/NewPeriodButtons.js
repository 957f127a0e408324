import useOpenNewPeriod from "../../hooks/periods/useOpenNewPeriod";
import ActionError from "../ActionError";
import Button from "../Button";
import Row from "../Row";

export default function NewPeriodButtons() {
  const { openNewPeriod, access } = useOpenNewPeriod();
  return (
    <>
      <Row wraps>
        <Button label="Create" icon="plus" grows onPress={() => openNewPeriod("PeriodForm")} />
        <Button
          label="Start from a pay stub"
          icon="scan-text"
          variant="secondary"
          grows
          onPress={() => openNewPeriod("Import")}
        />
      </Row>
      <ActionError action={access} />
    </>
  );
}
