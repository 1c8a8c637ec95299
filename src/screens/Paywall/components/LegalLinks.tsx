import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Touchable } from "@/components/buttons/Touchable";
import { Dialog } from "@/components/layout/Dialog";
import { Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { SPACING, TOUCH_TARGET } from "@/theme/tokens";

interface LegalPage {
  linkLabel: string;
  title: string;
  paragraphs: string[];
}

const LEGAL_PAGES: LegalPage[] = [
  {
    linkLabel: "Terms",
    title: "Subscription terms",
    paragraphs: [
      "Pro is billed to your store account at the price shown, and renews each period until you cancel.",
      "A free trial is offered once per store account. It becomes a paid subscription unless you cancel at least 24 hours before it ends.",
      "Cancel in your store's subscription settings. Deleting the app or its data doesn't cancel it.",
      "When Pro ends, nothing is deleted. Meals, longer trends and patterns are locked until you renew.",
    ],
  },
  {
    linkLabel: "Privacy",
    title: "Your privacy",
    paragraphs: [
      "There is no account. Your journal stays on this phone unless you export it or back it up yourself.",
      "A food lookup sends only the words you search for or the barcode you scan.",
      "The store handles payment. Understory learns only which plan you have and until when.",
    ],
  },
];

export function LegalLinks() {
  const [openPage, setOpenPage] = useState<LegalPage | null>(null);
  const closePage = () => setOpenPage(null);
  return (
    <Row justify="center" isWrapping style={styles.row}>
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page.linkLabel}
          label={page.linkLabel}
          onPress={() => setOpenPage(page)}
          style={styles.link}
        >
          <Text variant="caption" color="textMuted" style={styles.linkText}>
            {page.linkLabel}
          </Text>
        </Touchable>
      ))}
      {openPage && (
        <Dialog title={openPage.title} onDismiss={closePage}>
          {openPage.paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textMuted">
              {paragraph}
            </Text>
          ))}
          <Button variant="secondary" label="Done" onPress={closePage} />
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -SPACING.sm },
  link: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: SPACING.sm },
  linkText: { textDecorationLine: "underline" },
});
