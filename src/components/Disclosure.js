import { useState } from "react";
import AppText from "./AppText";
import Caption from "./Caption";
import Column from "./Column";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

// `hasError` opens the section, so that a folded field's error is never hidden.
export default function Disclosure({
  label,
  description,
  isInitiallyOpen = false,
  hasError = false,
  children,
}) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) setIsOpen(true);

  return (
    <Column gap={12}>
      <Touchable aria-label={label} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row>
          <Column fills>
            <AppText variant="strong" color="primaryText">
              {label}
            </AppText>
            {description && <Caption>{description}</Caption>}
          </Column>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} color="primaryText" />
        </Row>
      </Touchable>
      {isOpen && children}
    </Column>
  );
}
