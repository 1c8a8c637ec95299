import type { Diet, Gender, ProfileAnswers } from "@/domain/profile";

export const GENDER_LABELS: Record<Gender, string> = {
  female: "Female",
  male: "Male",
  other: "Other",
  unstated: "Prefer not to say",
};

export const DIET_LABELS: Record<Diet, string> = {
  omnivore: "Omnivore",
  vegetarian: "Vegetarian",
  vegan: "Vegan",
  other: "Other",
};

/** Returns "Female, 30 · omnivore". An answer that says nothing by itself is left out. */
export function describeProfile({ gender, age, diet }: ProfileAnswers): string {
  const isGenderNamed = gender === "female" || gender === "male";
  const person = isGenderNamed ? `${GENDER_LABELS[gender]}, ${age}` : `Age ${age}`;
  return diet === "other" ? person : `${person} · ${DIET_LABELS[diet].toLowerCase()}`;
}
