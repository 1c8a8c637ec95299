import Barcode from "lucide-react-native/icons/barcode";

import { Icon } from "@/components/illustrations/Icon";
import { Column, Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { formatBarcode } from "@/domain/barcodeText";

export function BarcodeNote({ barcode }: { barcode: string }) {
  return (
    <Row gap="xs">
      <Icon icon={Barcode} color="textMuted" />
      <Column isFlexible>
        <Text variant="caption" color="textMuted">
          Saved with barcode {formatBarcode(barcode)}
        </Text>
      </Column>
    </Row>
  );
}
