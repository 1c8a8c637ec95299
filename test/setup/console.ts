import { format } from "node:util";

// Fails each test that prints a warning or an error. A test that expects one replaces the method
// with `jest.spyOn(console, "error").mockImplementation(…)`.
const messages = [];

for (const method of ["error", "warn"]) {
  console[method] = (...args) => messages.push(`console.${method}: ${format(...args)}`);
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join("\n\n"));
});
