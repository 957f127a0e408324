import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import {
  loadProducts,
  purchaseProduct,
  restorePurchase,
} from "../../actions/subscription/storeActions";
import ActionError from "../../components/ActionError";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Caption from "../../components/Caption";
import Card from "../../components/Card";
import ChoiceGroup from "../../components/ChoiceGroup";
import Column from "../../components/Column";
import FeatureRow from "../../components/FeatureRow";
import Heading from "../../components/Heading";
import ProgressCard from "../../components/ProgressCard";
import Row from "../../components/Row";
import Screen from "../../components/Screen";
import { showToast } from "../../components/ToastHost";
import { RENEWAL_TERMS } from "../../constants/legalText";
import { PLANS } from "../../constants/plans";
import { PRODUCT_IDS } from "../../constants/products";
import useEntitlement from "../../hooks/useEntitlement";
import useLoadRecords from "../../hooks/useLoadRecords";
import useRunAction from "../../hooks/useRunAction";

const BENEFITS = [
  { icon: "calendar-plus", title: "Every pay period", description: "Add as many as you like." },
  {
    icon: "chart-column",
    title: "Compare Periods",
    description: "Pay, hours and hourly rate side by side.",
  },
  { icon: "megaphone-off", title: "No ads", description: "History without the banner." },
];

function describeReason(nextScreen) {
  if (nextScreen === "ComparePeriods") return "Comparing periods is part of Pro.";
  return nextScreen
    ? "You've used your free pay period. More periods are part of Pro."
    : "Your first pay period is free. Pro covers the rest.";
}

function toPlanChoice({ id, price }) {
  return { value: id, label: `${PLANS[id].label}: ${price} a ${PLANS[id].billingPeriod}` };
}

export default function PaywallScreen({ navigation, route }) {
  const nextScreen = route.params?.nextScreen;
  const { isPro, applyStoreEntitlement } = useEntitlement();
  const isFocused = useIsFocused();
  const products = useLoadRecords(loadProducts, {}, { ignoresWrites: true });
  const storeAction = useRunAction();
  const [productId, setProductId] = useState(PRODUCT_IDS.monthly);

  useEffect(() => {
    if (!isPro || !isFocused) return;
    showToast("Pro is active");
    if (nextScreen) navigation.replace(nextScreen);
    else navigation.goBack();
  }, [isPro, isFocused, navigation, nextScreen]);

  function renderFooter() {
    if (storeAction.isPending)
      return <ProgressCard label="Waiting for the store…" onCancel={storeAction.cancel} />;
    if (!products.data && !products.error)
      return (
        <ProgressCard label="Getting prices from the store…" onCancel={() => navigation.goBack()} />
      );
    return (
      <>
        <ActionError action={storeAction} />
        <Row wraps>
          <Button
            label="Restore"
            variant="secondary"
            onPress={() => storeAction.run(restorePurchase, { applyStoreEntitlement })}
          />
          {products.error ? (
            <Button label="Store unavailable" variant="neutral" grows onPress={products.reload} />
          ) : (
            <Button
              label="Purchase"
              grows
              onPress={() => storeAction.run(purchaseProduct, { productId, applyStoreEntitlement })}
            />
          )}
        </Row>
      </>
    );
  }

  return (
    <Screen title="Chairtally Pro" footer={renderFooter()}>
      <Column gap={4}>
        <Heading variant="headline">Check every paycheck</Heading>
        <AppText color="textMuted">
          {describeReason(nextScreen)} What you have saved is always yours to open.
        </AppText>
      </Column>
      <Card gap={14}>
        {BENEFITS.map((benefit) => (
          <FeatureRow key={benefit.title} {...benefit} />
        ))}
      </Card>
      {products.data && (
        <ChoiceGroup
          label="Choose a plan"
          choices={products.data.map(toPlanChoice)}
          value={productId}
          onChange={setProductId}
        />
      )}
      <Banner
        tone="warning"
        isAnnounced
        message={products.error && "Prices couldn't be loaded. Everything else works offline."}
        links={[{ label: "Try again", onPress: products.reload }]}
      />
      <Caption>{RENEWAL_TERMS}</Caption>
      <Button
        label="Privacy and terms"
        variant="text"
        isCompact
        onPress={() => navigation.navigate("PrivacyTerms")}
      />
    </Screen>
  );
}
