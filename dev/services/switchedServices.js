// Real services that a switch can make fail.
import html2canvas from "html2canvas";
import { openSqlConnection as openRealConnection } from "../../phone/openSqlConnection";
import { UserFacingError } from "../../src/helpers/errors";
import { getSwitch } from "../switches";
import realOcr from "./ocr";

const FIXED_ROWS = [
  ["Earnings", "Current"],
  ["Regular", "480.00"],
  ["Commission", "1,200.00"],
  ["Gross Pay", "1,680.00"],
];
const FIXED_BOXES = FIXED_ROWS.flatMap((cells, rowIndex) =>
  cells.map((text, columnIndex) => ({
    text,
    bbox: { x: 40 + columnIndex * 260, y: 40 + rowIndex * 44, w: 140, h: 26 },
  })),
);

const RECOGNIZERS_BY_MODE = {
  real: realOcr.recognize,
  // A browser test can queue its own boxes, one array for each page.
  fixed: async () => window.fixedOcrPages?.shift() ?? FIXED_BOXES,
  empty: async () => [],
  failing: () => Promise.reject(new Error('The ocr switch is "failing"')),
  stalled: () => new Promise(() => {}),
};

export const ocr = { recognize: (imageUri) => RECOGNIZERS_BY_MODE[getSwitch("ocr")](imageUri) };

export const viewCapture = {
  async captureView(viewRef) {
    if (getSwitch("capture") === "failing") throw new Error('The capture switch is "failing"');
    // react-native-view-shot would clone every mounted screen for each capture.
    const view = viewRef.current;
    const isUnrelated = (element) =>
      !element.closest("head") && !element.contains(view) && !view.contains(element);
    const canvas = await html2canvas(view, { ignoreElements: isUnrelated, logging: false });
    return canvas.toDataURL("image/jpeg", 0.9);
  },
};

// The browser's SQLite build allows one tab. The lock is held until this page closes.
function acquireTabLock() {
  return new Promise((resolve, reject) => {
    const holdLock = () => new Promise(() => resolve());
    navigator.locks
      .request("chairtally-database", { signal: AbortSignal.timeout(2000) }, holdLock)
      .catch(() =>
        reject(
          new UserFacingError("Chairtally is open in another tab. Close that tab, then try again."),
        ),
      );
  });
}

export async function openSqlConnection() {
  await acquireTabLock();
  const connection = await openRealConnection();
  return {
    execAsync: (sql) => connection.execAsync(sql),
    getAllAsync: (sql, params) => connection.getAllAsync(sql, params),
    async runAsync(sql, params) {
      if (getSwitch("disk") === "full") throw new Error('The disk switch is "full"');
      return connection.runAsync(sql, params);
    },
  };
}
