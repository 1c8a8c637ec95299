import CookingPot from "lucide-react-native/icons/cooking-pot";

import { EmptyState } from "@/components/feedback/EmptyState";
import { ErrorText } from "@/components/forms/Field";
import { ListCard } from "@/components/layout/ListCard";
import { SectionHeader } from "@/components/layout/SectionHeader";
import { Column } from "@/components/layout/Stack";
import { FiberAmount } from "@/components/typography/FiberAmount";
import { computeMealFiberG } from "@/domain/meal";
import { useIsCompact } from "@/theme/useIsCompact";

import { useMealDraft, type DraftRow } from "../hooks/useMealDraft";

import { IngredientRow } from "./IngredientRow";

interface IngredientListProps {
  error?: string;
  onOpen(row: DraftRow): void;
}

export function IngredientList({ error, onOpen }: IngredientListProps) {
  const { ingredients, items, changeIngredient, removeIngredient } = useMealDraft();
  const isCompact = useIsCompact();
  const isEmpty = ingredients.length === 0;

  return (
    <Column>
      <SectionHeader title="Ingredients">
        {!isEmpty && <FiberAmount grams={computeMealFiberG(items)} />}
      </SectionHeader>
      <Column gap="xs">
        <ErrorText message={error} />
        {isEmpty ? (
          <EmptyState
            icon={isCompact ? undefined : CookingPot}
            title="An empty pot"
            message="Add what goes in, and the fiber adds up here."
          />
        ) : (
          <ListCard>
            {ingredients.map((row) => (
              <IngredientRow
                key={row.key}
                item={row.item}
                onPress={() => onOpen(row)}
                onChangeCount={(count) => changeIngredient(row.key, { count })}
                onRemove={() => removeIngredient(row.key)}
              />
            ))}
          </ListCard>
        )}
      </Column>
    </Column>
  );
}
