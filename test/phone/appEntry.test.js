import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { getActiveSubscriptions } from "expo-iap";
import { openDatabaseAsync } from "expo-sqlite";
import { AppRegistry, DeviceEventEmitter, Platform } from "react-native";
import { createSqlConnection } from "../fakes/createSqlConnection";
import { createNativeError } from "./support/createNativeError";
import { createSubscription, resetStore } from "./support/store";

jest.mock("@dariyd/react-native-pdf-page-image", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-iap");
jest.mock("expo-mlkit-ocr", () => ({}));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("react-native-quick-crypto", () => ({}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// With a cold cache, importing the entry point transforms the whole app.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 20_000 });

const EMPTY_HISTORY_TITLE = "Add your first pay period";
const BANNER_NAME = /^Chairtally Pro, /;

let PhoneApp;

// Hermes has no Buffer. Libraries that find one at import assume Node's complete TextDecoder.
function importEntryPoint() {
  const nodeBuffer = global.Buffer;
  global.Buffer = undefined;
  try {
    jest.requireActual("../../index");
  } finally {
    global.Buffer = nodeBuffer;
  }
}

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  importEntryPoint();
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === "main");
  PhoneApp = getRootComponent();
});

beforeEach(async () => {
  openDatabaseAsync.mockResolvedValue(await createSqlConnection());
  await AsyncStorage.clear();
  resetStore();
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function completeOnboarding() {
  render(<PhoneApp />);
  await pressButton("I understand");
  return screen.findByText(EMPTY_HISTORY_TITLE);
}

function relaunchApp() {
  screen.unmount();
  render(<PhoneApp />);
  return screen.findByText(EMPTY_HISTORY_TITLE);
}

test("reaches the empty History through onboarding", async () => {
  expect(await completeOnboarding()).toBeOnTheScreen();
});

test("opens on History at the next launch", async () => {
  await completeOnboarding();
  expect(await relaunchApp()).toBeOnTheScreen();
});

test("starts without waiting for the store", async () => {
  getActiveSubscriptions.mockReturnValue(new Promise(() => {}));
  expect(await completeOnboarding()).toBeOnTheScreen();
});

test("the banner opens the Paywall with the store's prices", async () => {
  await completeOnboarding();
  await pressButton(BANNER_NAME);
  expect(await screen.findAllByText(/\$39\.99/)).not.toHaveLength(0);
});

test("a subscriber sees no banner when the store later becomes unreachable", async () => {
  getActiveSubscriptions.mockResolvedValue([createSubscription()]);
  await completeOnboarding();
  getActiveSubscriptions.mockRejectedValue(createNativeError("network-error"));
  await relaunchApp();
  expect(screen.queryByLabelText(BANNER_NAME, { includeHiddenElements: true })).toBeNull();
});

// Android's back key, or the event that iOS sends after it holds back a swipe.
function sendSystemBack() {
  if (Platform.OS === "android") {
    act(() => DeviceEventEmitter.emit("hardwareBackPress", { timeStamp: 0 }));
    return;
  }
  const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  fireEvent(guardedScreen, "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
}

async function fillHourlyAgreement() {
  await completeOnboarding();
  await pressButton("Agreement");
  fireEvent.press(await screen.findByRole("radio", { name: "Hourly only" }));
  fireEvent.changeText(screen.getByLabelText("Hourly rate"), "15.5");
  fireEvent.press(screen.getByRole("radio", { name: "No, I get them separately" }));
}

test("the system's back action asks before leaving a half-filled form", async () => {
  await fillHourlyAgreement();
  sendSystemBack();
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a day logged on the native sheet gives expected pay", async () => {
  // The sheet warns that the mocked ScrollView has no native handle.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  await fillHourlyAgreement();
  for (const buttonName of ["Save terms", "Create", "Save period", "Log a day"])
    await pressButton(buttonName);
  fireEvent.changeText(await screen.findByLabelText("Hours"), "7:20");
  await pressButton("Save day");
  expect(await screen.findByText("$113.67")).toBeOnTheScreen();
});
