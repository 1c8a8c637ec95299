import { screen } from "@testing-library/react-native";

import { buildProfile } from "@test/helpers/builders";
import { failNextWrite } from "@test/helpers/databases";
import { answerPersonalStep, answerQuestions, completeOnboarding } from "@test/helpers/onboarding";
import { pressButton, pressControl, renderApp, typeText } from "@test/helpers/renderApp";

async function openFirstStep() {
  await renderApp({ scenario: "fresh" });
  await pressButton("Find my fiber range");
}

it("stores every answer", async () => {
  const app = await renderApp({ scenario: "fresh" });

  await completeOnboarding({
    age: "52",
    gender: "Prefer not to say",
    diet: "Vegan",
    goals: ["Less bloating", "Regularity"],
    isSensitive: true,
    baseline: "14,5",
  });

  expect(await app.readTable("profile")).toEqual([
    buildProfile({
      age: 52,
      gender: "unstated",
      diet: "vegan",
      goals: ["regularity", "lessBloating"],
      gutSensitive: true,
      baselineG: 14.5,
      createdAt: expect.any(String),
    }),
  ]);
});

it("does not return after a restart", async () => {
  const app = await renderApp({ scenario: "fresh" });
  await completeOnboarding();

  await app.restart();

  expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
});

it("names each missing answer and stays on the step", async () => {
  await openFirstStep();

  await pressButton("Continue");

  expect(screen.getByText("Enter your age.")).toBeOnTheScreen();
  expect(screen.getByText("Please check: age, gender, diet")).toBeOnTheScreen();
  expect(screen.getByRole("progressbar", { name: "Step 1 of 4" })).toBeOnTheScreen();
});

it("withdraws an error when its answer changes", async () => {
  await openFirstStep();
  await pressButton("Continue");

  await typeText("Age", "3");

  expect(screen.queryByText("Enter your age.")).not.toBeOnTheScreen();
  expect(screen.getByText("Please check: gender, diet")).toBeOnTheScreen();
});

it("keeps the answers when going back and forward", async () => {
  await openFirstStep();
  await answerPersonalStep({ age: "41" });
  await pressControl("checkbox", "Regularity");

  await pressButton("Back");
  expect(screen.getByLabelText("Age")).toHaveDisplayValue("41");
  await pressButton("Continue");

  expect(screen.getByRole("checkbox", { name: "Regularity" })).toBeChecked();
});

it("describes the ramp on the plan", async () => {
  await renderApp({ scenario: "fresh" });

  await answerQuestions({ isSensitive: true });

  expect(screen.getByText(/we add 2 g each week until you reach 25 g/)).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "The goal reaches 25 g in week 8" })).toBeOnTheScreen();
});

it("stores nothing when the save fails halfway", async () => {
  const app = await renderApp({ scenario: "fresh" });
  await answerQuestions();
  failNextWrite(app.connection, "INTO plans");

  await pressButton("Open my journal");

  expect(screen.getByText(/That didn't save/)).toBeOnTheScreen();
  expect(await app.readTable("profile")).toEqual([]);
});
