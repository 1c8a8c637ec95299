import CloudOff from "lucide-react-native/icons/cloud-off";
import GlassWater from "lucide-react-native/icons/glass-water";
import Search from "lucide-react-native/icons/search";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Stethoscope from "lucide-react-native/icons/stethoscope";

import { Page } from "@/components/layout/Page";
import { SectionHeader } from "@/components/layout/SectionHeader";
import { Column } from "@/components/layout/Stack";
import { ListCard } from "@/components/layout/ListCard";
import { Annotation } from "@/components/typography/Annotation";

import { FoodSources } from "./components/FoodSources";
import { NoteRow } from "./components/NoteRow";
import { RangeRules } from "./components/RangeRules";

export function AboutScreen() {
  return (
    <Page title="Good to know">
      <Column>
        <SectionHeader title="Your privacy" />
        <ListCard>
          <NoteRow icon={ShieldCheck} title="It stays on this phone">
            Your profile, foods, stools, check-ins and notes are never uploaded. There&apos;s no
            account and no ads.
          </NoteRow>
          <NoteRow icon={Search} title="What a lookup sends">
            Only the words you search for or the barcode you scan. Our food server doesn&apos;t
            record them. Camera pictures are never saved or sent.
          </NoteRow>
          <NoteRow icon={CloudOff} title="Copies are up to you">
            Your journal is left out of the phone&apos;s cloud backup. An export or backup goes only
            where you send it.
          </NoteRow>
        </ListCard>
      </Column>
      <Column>
        <SectionHeader title="Food sources" />
        <FoodSources />
      </Column>
      <Column>
        <SectionHeader title="How your range is set" />
        <RangeRules />
      </Column>
      <Column>
        <SectionHeader title="Look after yourself" />
        <ListCard>
          <NoteRow icon={GlassWater} title="Drink as you go">
            Fiber needs fluid to do its job. Drink more as you eat more of it, unless you&apos;ve
            been told to limit fluids.
          </NoteRow>
          <NoteRow icon={Stethoscope} tone="accent" title="When to see a clinician">
            Get care promptly for blood in your stool, black stools, severe pain, unexplained weight
            loss, or a change in habits that lasts. If you have a bowel condition, ask before adding
            fiber.
          </NoteRow>
        </ListCard>
      </Column>
      <Annotation align="center">general guidance, not medical advice</Annotation>
    </Page>
  );
}
