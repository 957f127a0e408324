import AsyncStorage from "@react-native-async-storage/async-storage";
import { TextInput } from "react-native";
import { imageNormalizer } from "../../phone/imageNormalizer";
import { getSwitch } from "../switches";
import AdSlot from "./AdSlot";
import { createFakeBilling } from "./createFakeBilling";
import DatePicker from "./DatePicker";
import fileStore from "./fileStore";
import pdfRenderer from "./pdfRenderer";
import picker from "./picker";
import printer from "./printer";
import { ocr, openSqlConnection, viewCapture } from "./switchedServices";

// A real store account outlives the app, so the fake one survives a reload.
const STORE_ACCOUNT_KEY = "devStoreAccount";

export async function downloadFile({ uri, name }) {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  return true;
}

/** @returns {Services} */
export function createBrowserServices() {
  return {
    openSqlConnection,
    files: fileStore,
    keyValueStore: AsyncStorage,
    crypto: window.crypto,
    picker,
    imageNormalizer,
    pdfRenderer,
    ocr,
    viewCapture,
    printer,
    sharing: { shareFile: downloadFile, saveFile: downloadFile },
    links: { openAppSettings: async () => window.alert("A phone would open the app's settings.") },
    billing: createFakeBilling({
      getMode: () => (navigator.onLine ? getSwitch("store") : "unavailable"),
      initialEntitlement: JSON.parse(localStorage.getItem(STORE_ACCOUNT_KEY)),
      onPurchase: (entitlement) =>
        localStorage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(entitlement)),
      onOpenSettings: () => window.alert("A phone would open the store's subscriptions."),
    }),
    AdSlot,
    DatePicker,
    SheetTextInput: TextInput,
  };
}
