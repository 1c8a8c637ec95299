import createConfig from "../../app.config";

function setEnvironment(variables) {
  jest.replaceProperty(process, "env", variables);
}

it.each([
  { NODE_ENV: "production" },
  { NODE_ENV: "production", EXPO_PUBLIC_LOOKUP_API_URL: "http://lookup.example.com" },
  { NODE_ENV: "production", EXPO_PUBLIC_LOOKUP_API_URL: "lookup.example.com" },
  { EAS_BUILD_PROFILE: "preview" },
])("refuses a release build with %j", (variables) => {
  setEnvironment(variables);

  expect(createConfig).toThrow("HTTPS address");
});

it.each([
  { NODE_ENV: "production", EXPO_PUBLIC_LOOKUP_API_URL: "https://lookup.example.com" },
  { NODE_ENV: "development" },
  { EAS_BUILD_PROFILE: "development" },
])("accepts a build with %j", (variables) => {
  setEnvironment(variables);

  expect(createConfig().name).toBe("Understory");
});
