import type { BristolType, SymptomLevels } from "@/domain/gutRecords";

export const BRISTOL_DESCRIPTIONS: Record<BristolType, string> = {
  1: "Hard pellets",
  2: "Firm and lumpy",
  3: "Cracked surface",
  4: "Smooth and soft",
  5: "Soft pieces",
  6: "Mushy, ragged",
  7: "All liquid",
};

export interface SymptomScale {
  key: keyof SymptomLevels;
  title: string;
  /** One for each level, from 0. */
  stepNames: readonly string[];
  lowLabel: string;
  highLabel: string;
}

const DISCOMFORT_SCALE = {
  stepNames: ["none at all", "a little", "some", "a lot", "severe"],
  lowLabel: "None",
  highLabel: "Severe",
};

export const SYMPTOM_SCALES: readonly SymptomScale[] = [
  { key: "gas", title: "Gas", ...DISCOMFORT_SCALE },
  { key: "bloating", title: "Bloating", ...DISCOMFORT_SCALE },
  {
    key: "energy",
    title: "Energy",
    stepNames: ["drained", "low", "okay", "good", "great"],
    lowLabel: "Drained",
    highLabel: "Great",
  },
];

/** Returns "Gas: a little · Bloating: some · Energy: good". */
export function describeLevels(levels: SymptomLevels): string {
  return SYMPTOM_SCALES.map(
    ({ key, title, stepNames }) => `${title}:\u00A0${stepNames[levels[key]]}`,
  ).join(" · ");
}
