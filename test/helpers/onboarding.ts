import { pressButton, pressControl, typeText } from "./renderApp";

/** Answers the first step with the labels that the user sees. */
export async function answerPersonalStep({
  age = "30",
  gender = "Female",
  diet = "Omnivore",
} = {}) {
  await typeText("Age", age);
  await pressControl("radio", gender);
  await pressControl("radio", diet);
  await pressButton("Continue");
}

/** Goes from the welcome screen to the plan. The defaults give 22–32 g without a ramp. */
export async function answerQuestions({
  goals = [],
  isSensitive = false,
  baseline = "",
  ...personalAnswers
} = {}) {
  await pressButton("Find my fiber range");
  await answerPersonalStep(personalAnswers);
  for (const goal of goals) await pressControl("checkbox", goal);
  await pressButton("Continue");
  await pressControl("radio", isSensitive ? "Yes, it's sensitive" : "Not really");
  await typeText("Fiber you eat now", baseline);
  await pressButton("Continue");
}

export async function completeOnboarding(answers = {}) {
  await answerQuestions(answers);
  await pressButton("Open my journal");
}
