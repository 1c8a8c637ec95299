import Pin from "lucide-react-native/icons/pin";

import { IconButton } from "@/components/buttons/IconButton";
import type { SavedFood } from "@/domain/savedFood";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { useStorage } from "@/hooks/useStorage";

export function PinButton({ savedFood: { food, isPinned } }: { savedFood: SavedFood }) {
  const { foodService } = useStorage();
  const { haptics } = useServices();
  const { run } = useAction(async () => {
    await foodService.saveFood(food, { isPinned: !isPinned });
    haptics.play("selection");
  });
  return (
    <IconButton
      icon={Pin}
      color="accent"
      isFilled={isPinned}
      label={isPinned ? "Unpin" : "Pin"}
      onPress={() => run()}
    />
  );
}
