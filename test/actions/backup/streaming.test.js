import { createProgressReporter } from "../../../src/actions/backup/createProgressReporter";
import { CancellationError } from "../../../src/helpers/errors";
import {
  captureState,
  createEmptyDevice,
  createSeededDevice,
  exportBytes,
  restoreBytes,
} from "./backupDevices";

const MEGABYTE = 1024 * 1024;

afterEach(() => jest.restoreAllMocks());

// Returns an array that collects the size of every file read and write.
function recordTransferSizes({ files }) {
  const sizes = [];
  const { openReader, openWriter } = files;
  files.openReader = async (path) => {
    const reader = await openReader(path);
    function read(byteCount) {
      sizes.push(byteCount);
      return reader.read(byteCount);
    }
    return { ...reader, read };
  };
  files.openWriter = async (path) => {
    const writer = await openWriter(path);
    function write(bytes) {
      sizes.push(bytes.length);
      return writer.write(bytes);
    }
    return { ...writer, write };
  };
  return sizes;
}

test("files larger than a chunk round-trip one chunk at a time", async () => {
  const sourceDevice = await createSeededDevice({ periodCount: 1, imageByteCount: 2.5 * MEGABYTE });
  const targetDevice = await createEmptyDevice();
  const transferSizes = [sourceDevice, targetDevice].map(recordTransferSizes);

  await restoreBytes(targetDevice, await exportBytes(sourceDevice), "replace");

  expect(Math.max(...transferSizes.flat())).toBe(MEGABYTE + 16);
  expect(await captureState(targetDevice)).toEqual(await captureState(sourceDevice));
});

test("records are read and inserted one period at a time", async () => {
  const sourceDevice = await createSeededDevice({ periodCount: 12, loggedEntryCount: 50 });
  const targetDevice = await createEmptyDevice();
  const getAllAsync = jest.spyOn(sourceDevice.connection, "getAllAsync");
  const runAsync = jest.spyOn(targetDevice.connection, "runAsync");
  const getResults = (spy) => Promise.all(spy.mock.results.map(({ value }) => value));

  await restoreBytes(targetDevice, await exportBytes(sourceDevice), "replace");

  expect(Math.max(...(await getResults(getAllAsync)).map((rows) => rows.length))).toBe(60);
  expect(Math.max(...(await getResults(runAsync)).map(({ changes }) => changes))).toBe(60);
});

test("a long task yields to the event loop, so that a Cancel tap is handled", async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter({ signal: controller.signal });
  setTimeout(() => controller.abort(), 0);
  const laterTime = Date.now() + 100;
  jest.spyOn(Date, "now").mockReturnValue(laterTime);
  await expect(reportProgress(0.5)).rejects.toBeInstanceOf(CancellationError);
});
