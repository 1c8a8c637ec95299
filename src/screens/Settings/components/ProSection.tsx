import { format } from "date-fns/format";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet } from "react-native";

import { useShowSnackbar } from "@/components/feedback/Snackbar";
import { Icon } from "@/components/illustrations/Icon";
import { ListCard } from "@/components/layout/ListCard";
import { MenuRow } from "@/components/layout/MenuRow";
import { SectionHeader } from "@/components/layout/SectionHeader";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { useAction } from "@/hooks/useAction";
import { useBillingPlans, useRestorePurchases } from "@/hooks/useBilling";
import { useProAccess } from "@/hooks/useProAccess";
import { useServices } from "@/hooks/useServices";
import { useProGate } from "@/navigation/ProGate";
import { SPACING } from "@/theme/tokens";

function ActiveStatusRow() {
  const { status, entitlement } = useProAccess();
  const expiresAt = entitlement?.expiresAt;
  const isTrial = status === "trial";
  // A trial lasts only days, so its hour matters.
  const datePattern = isTrial ? "MMMM d 'at' h:mm a" : "MMMM d, yyyy";
  return (
    <Row accessible gap="sm" style={styles.status}>
      <Icon icon={BadgeCheck} color="primary" />
      <Column isFlexible>
        <Text weight="semibold">{isTrial ? "Your free trial is active" : "Pro is active"}</Text>
        {expiresAt ? (
          <Text variant="caption" color="textMuted">
            {`${isTrial ? "Free until" : "Paid until"} ${format(expiresAt, datePattern)}`}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

function UpgradeRow() {
  const { status } = useProAccess();
  const { requirePro } = useProGate();
  const trialDays = useBillingPlans().data?.[0].trialDays ?? 0;
  const offer = trialDays > 0 ? `Try Pro free for ${trialDays} days` : "Get Pro";
  const isLapsed = status === "lapsed";
  return (
    <MenuRow
      icon={Sparkles}
      title={isLapsed ? "Renew Pro" : offer}
      subtitle={isLapsed ? "Your meals and history are kept" : undefined}
      onPress={requirePro}
    />
  );
}

export function ProSection() {
  const { links } = useServices();
  const { isPro, status } = useProAccess();
  const showSnackbar = useShowSnackbar();
  const restore = useRestorePurchases();
  const openStore = useAction(() => links.openSubscriptionSettings(), {
    onError: () => showSnackbar({ text: "The store didn't open. Try again.", isError: true }),
  });
  return (
    <Column>
      <SectionHeader title="Understory Pro" />
      <ListCard>
        {isPro ? <ActiveStatusRow /> : <UpgradeRow />}
        {status !== "free" && (
          <MenuRow icon={CreditCard} title="Manage subscription" onPress={openStore.run} />
        )}
        <MenuRow
          icon={RotateCcw}
          title="Restore purchases"
          isBusy={restore.isPending}
          onPress={restore.run}
        />
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 56, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
