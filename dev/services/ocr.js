const WORKER_URL = "/vendor/ocr/worker.mjs";

let connection = null;

function startWorker() {
  const worker = new Worker(WORKER_URL, { type: "module" });
  const failure = new Promise((resolve) => {
    worker.onerror = (event) => {
      connection = null;
      worker.terminate();
      resolve({ errorMessage: event.message ?? `Failed to load ${WORKER_URL}` });
    };
  });
  return { worker, failure };
}

/** @type {Ocr} */
const ocr = {
  async recognize(imageUri) {
    const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
    connection ??= startWorker();
    const channel = new MessageChannel();
    const reply = new Promise((resolve) => {
      channel.port1.onmessage = (event) => resolve(event.data);
    });
    connection.worker.postMessage(bitmap, [bitmap, channel.port2]);

    const { boxes, errorMessage } = await Promise.race([reply, connection.failure]);
    channel.port1.close();
    if (errorMessage) throw new Error(`The recognition worker failed: ${errorMessage}`);
    return boxes;
  },
};

export default ocr;
