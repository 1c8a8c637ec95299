import { screen } from "@testing-library/react-native";

import { buildEntry } from "@test/helpers/builders";
import { pressButton, renderApp } from "@test/helpers/renderApp";

function failFirstOpen(services) {
  services.openJournal.mockRejectedValueOnce(new Error("unable to open database file"));
}

it("shows a retry screen when the journal does not open", async () => {
  await renderApp({ configureServices: failFirstOpen });

  expect(screen.getByText("Your journal didn't open")).toBeOnTheScreen();
});

it("opens the journal with its entries on retry", async () => {
  const app = await renderApp({
    records: { entries: [buildEntry()] },
    configureServices: failFirstOpen,
  });

  await pressButton("Try again");

  expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
  expect(await app.readTable("entries")).toHaveLength(1);
});

it("asks for an update when the journal has a newer schema version", async () => {
  await renderApp({
    configureServices: (_, connection) => connection.execAsync("PRAGMA user_version = 999"),
  });

  expect(screen.getByText("Time for an update")).toBeOnTheScreen();
});

it("reopens the journal after a screen fails to render", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  function FailingDatePicker() {
    throw new Error("render failed");
  }
  await renderApp({
    configureServices: (services) => Object.assign(services, { DatePicker: FailingDatePicker }),
  });

  await pressButton(/Choose a date/);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  await pressButton("Try again");

  expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
});
