// Import this first, in a test that loads the phone's services.

jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-sqlite", () => jest.requireActual("./mockSqlite"));
jest.mock("react-native-vision-camera", () => jest.requireActual("./mockVisionCamera"));
jest.mock("react-native-vision-camera-barcode-scanner", () =>
  jest.requireActual("./mockVisionCamera"),
);
