import { Touchable } from "@/components/buttons/Touchable";
import { Character, CHARACTER_NAMES } from "@/components/illustrations/Character";
import { LockBadge } from "@/components/illustrations/LockBadge";
import { getCardStyle } from "@/components/layout/Card";
import { SectionHeader } from "@/components/layout/SectionHeader";
import { getSelectedCardStyle } from "@/components/layout/selectedCardStyle";
import { Row } from "@/components/layout/Stack";
import { Text } from "@/components/typography/Text";
import { CHARACTER_IDS, FREE_CHARACTER_ID, type CharacterId } from "@/domain/profile";
import { useAction } from "@/hooks/useAction";
import { useShownCharacterId } from "@/hooks/useProAccess";
import { useSaveCharacter } from "@/hooks/useSaveProfile";
import { useServices } from "@/hooks/useServices";
import { useProGate } from "@/navigation/ProGate";
import { createStyleHook } from "@/theme/createStyleHook";
import { SPACING } from "@/theme/tokens";
import { useIsCompact } from "@/theme/useIsCompact";

export function CharacterSection() {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { haptics } = useServices();
  const { isPro, requirePro } = useProGate();
  const shownId = useShownCharacterId();
  const save = useAction(useSaveCharacter());

  function chooseCharacter(id: CharacterId) {
    // After a lapse the mushroom is shown; saving it would forget the remembered choice.
    if (id === shownId) return;
    haptics.play("selection");
    if (id === FREE_CHARACTER_ID) save.run(id);
    else requirePro(() => save.run(id));
  }

  return (
    <>
      <SectionHeader title="Character" />
      <Row role="radiogroup" aria-label="Character" gap="xs" align="stretch" isWrapping={isCompact}>
        {CHARACTER_IDS.map((id) => {
          const isLocked = !isPro && id !== FREE_CHARACTER_ID;
          return (
            <Touchable
              key={id}
              role="radio"
              label={isLocked ? `${CHARACTER_NAMES[id]}, Pro` : CHARACTER_NAMES[id]}
              aria-checked={id === shownId}
              onPress={() => chooseCharacter(id)}
              style={[styles.tile, isCompact && styles.wideTile, id === shownId && styles.selected]}
            >
              <Character id={id} size={72} />
              <Text variant="caption" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
                {CHARACTER_NAMES[id]}
              </Text>
              {isLocked && <LockBadge />}
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    ...getCardStyle(colors),
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    paddingVertical: SPACING.xs,
  },
  wideTile: { flexBasis: "40%" },
  selected: getSelectedCardStyle(colors),
}));
