import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import AsyncStorage from "@react-native-async-storage/async-storage";
import AdSlot from "./AdSlot";
import { createBilling } from "./billing/createBilling";
import { createPicker } from "./createPicker";
import { crypto } from "./crypto";
import DatePicker from "./DatePicker";
import { fileStore } from "./fileStore";
import { imageNormalizer } from "./imageNormalizer";
import { links } from "./links";
import { ocr } from "./ocr";
import { openSqlConnection } from "./openSqlConnection";
import { pdfRenderer } from "./pdfRenderer";
import { printer } from "./printer";
import { sharing } from "./sharing";
import { viewCapture } from "./viewCapture";

/** @returns {import("../src/libs/services").Services} */
export function createPhoneServices() {
  return {
    openSqlConnection,
    files: fileStore,
    keyValueStore: AsyncStorage,
    crypto,
    picker: createPicker(),
    imageNormalizer,
    pdfRenderer,
    ocr,
    viewCapture,
    printer,
    sharing,
    links,
    billing: createBilling(),
    AdSlot,
    DatePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
