import PencilLine from "lucide-react-native/icons/pencil-line";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { SlotField } from "@/components/food/SlotField";
import { Card } from "@/components/layout/Card";
import { FormScrollView } from "@/components/layout/FormScrollView";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { FiberAmount } from "@/components/typography/FiberAmount";
import { computePortionFiberG, includeServing, listServings, type Portion } from "@/domain/portion";
import { getCorrectedFood, getDefaultPortion, type FoodRecord } from "@/domain/savedFood";
import { useAction } from "@/hooks/useAction";
import { useFoodRecord } from "@/hooks/useFoods";
import { useFoodDestination } from "@/navigation/FoodDestination";
import type { FoodPickerScreenProps } from "@/navigation/routes";

import { CorrectFiberButton } from "./components/CorrectFiberButton";
import { DayEffectCard } from "./components/DayEffectCard";
import { FoodHeading } from "./components/FoodHeading";
import { PendingScreen } from "./components/PendingScreen";
import { PinButton } from "./components/PinButton";
import { PortionFields } from "./components/PortionFields";
import { describeFoodSource } from "./describeFoodSource";
import { getAddLabel } from "./getAddLabel";
import { usePortionForm } from "./hooks/usePortionForm";

type Props = FoodPickerScreenProps<"FoodDetail">;

function FoodDetail({
  record,
  navigation,
}: {
  record: FoodRecord;
  navigation: Props["navigation"];
}) {
  const destination = useFoodDestination();
  const food = getCorrectedFood(record);
  const defaultPortion = getDefaultPortion(record);
  const form = usePortionForm(
    food,
    includeServing(listServings(food), defaultPortion.serving),
    defaultPortion,
  );
  const fiberG = form.portion && computePortionFiberG(form.portion);
  const isOwnFood = food.source === "manual";
  const isUnknown = form.serving.fiberG === null;

  const add = useAction(
    async (portion: Portion) => {
      await destination.addPortion(record.food, portion);
      destination.closePicker();
    },
    { isSingleUse: true },
  );

  const actions = (
    <>
      {isOwnFood && (
        <IconButton
          icon={PencilLine}
          label="Edit food"
          onPress={() => navigation.navigate("EditFood", { food })}
        />
      )}
      <PinButton savedFood={record} />
    </>
  );
  const correctButton = !isOwnFood && (
    <CorrectFiberButton food={record.food} serving={form.serving} />
  );

  return (
    <Screen
      header={<ScreenHeader exit="back" onExit={navigation.goBack} trailing={actions} />}
      footer={
        <Button label={getAddLabel(destination, fiberG)} onPress={() => form.submit(add.run)} />
      }
    >
      <FormScrollView>
        <FoodHeading name={food.name} brand={food.brand} details={describeFoodSource(record)} />
        {destination.kind === "journal" ? (
          <DayEffectCard date={destination.date} portion={form.portion} />
        ) : (
          <Card hasTape>
            <FiberAmount size="display" grams={form.portion ? fiberG : 0} />
          </Card>
        )}
        {isUnknown && correctButton}
        <PortionFields form={form} />
        {destination.kind === "journal" && (
          <SlotField slot={destination.slot} onChange={destination.setSlot} />
        )}
        {!isUnknown && correctButton}
      </FormScrollView>
    </Screen>
  );
}

export function FoodDetailScreen({ route, navigation }: Props) {
  const { data: record, isError, refetch } = useFoodRecord(route.params.food);
  if (!record) return <PendingScreen isError={isError} onRetry={refetch} />;
  return <FoodDetail key={record.food.id} record={record} navigation={navigation} />;
}
