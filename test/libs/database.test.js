import preferencesApi from "../../src/api/preferencesApi";
import { createTestServices } from "../fakes/createTestServices";

let database;
beforeEach(async () => {
  ({ database } = await createTestServices());
});

const readCounter = () =>
  database.read((connection) => preferencesApi.getPreference(connection, "counter"));

const incrementCounter = () =>
  database.write(async (connection) => {
    const counter = await preferencesApi.getPreference(connection, "counter");
    await preferencesApi.setPreference(connection, "counter", (counter ?? 0) + 1);
  });

const runFailingWrite = () =>
  database.write(async (connection) => {
    await preferencesApi.setPreference(connection, "counter", 99);
    throw new Error("injected failure");
  });

test("overlapping writes run sequentially", async () => {
  await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);
  expect(await readCounter()).toBe(3);
});

test("a failed write rolls back", async () => {
  await expect(runFailingWrite()).rejects.toThrow("injected failure");
  expect(await readCounter()).toBeNull();
});

test("the queue continues after a failed write", async () => {
  await Promise.allSettled([runFailingWrite(), incrementCounter()]);
  expect(await readCounter()).toBe(1);
});

test("only committed writes increment the revision", async () => {
  await Promise.allSettled([incrementCounter(), runFailingWrite(), readCounter()]);
  expect(database.getRevision()).toBe(1);
});
