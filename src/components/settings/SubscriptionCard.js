import { useNavigation } from "@react-navigation/native";
import { PLANS } from "../../constants/plans";
import useEntitlement from "../../hooks/useEntitlement";
import useRunAction from "../../hooks/useRunAction";
import ActionError from "../ActionError";
import Card from "../Card";
import FeatureRow from "../FeatureRow";
import ListRow from "../ListRow";

export default function SubscriptionCard() {
  const navigation = useNavigation();
  const { isPro, entitlement } = useEntitlement();
  const management = useRunAction(
    "Store unavailable. You can also manage it in your store account.",
  );
  const openStore = () =>
    management.run(({ billing }) => billing.openSubscriptionSettings(entitlement.productId));

  return (
    <Card title="Subscription" gap={8}>
      {isPro ? (
        <>
          <FeatureRow
            icon="crown"
            title="Pro is active"
            description={`${PLANS[entitlement.productId].label} plan`}
          />
          <ListRow
            icon="settings"
            title="Manage subscription"
            description="Change or cancel it in the store"
            trailingIcon="external-link"
            onPress={openStore}
          />
        </>
      ) : (
        <ListRow
          icon="crown"
          title="Free plan"
          description="See Pro, or restore a purchase"
          onPress={() => navigation.navigate("Paywall")}
        />
      )}
      <ActionError action={management} />
    </Card>
  );
}
