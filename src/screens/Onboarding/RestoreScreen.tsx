import { Character } from "@/components/illustrations/Character";
import { Page } from "@/components/layout/Page";
import { Column } from "@/components/layout/Stack";
import { Annotation } from "@/components/typography/Annotation";

import { RestorePanel } from "../Backup/components/RestorePanel";

/** Restoring stores a profile, which ends Onboarding. */
export function RestoreScreen() {
  return (
    <Page title="Restore a backup">
      <RestorePanel />
      <Column align="center">
        <Character id="mushroom" size={140} />
        <Annotation align="center">pick up where you left off</Annotation>
      </Column>
    </Page>
  );
}
