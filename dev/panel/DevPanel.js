import { useState } from "react";
import { loadAgreementRecords } from "../../src/actions/agreements/agreementActions";
import { loadSampleStylist } from "../samples/loadSampleStylist";
import { SAMPLE_DOCUMENTS } from "../samples/sampleFiles";
import { createSamplePeriod } from "../samples/samplePeriods";
import { downloadFile } from "../services/createBrowserServices";
import { queuePickedFile } from "../services/picker";
import { getSwitch, setSwitch, SWITCHES } from "../switches";

// The app checks the store on its return to the foreground, which the event simulates.
function changeSwitch(name, value) {
  setSwitch(name, value);
  document.dispatchEvent(new Event("visibilitychange"));
}

export default function DevPanel({ services }) {
  const [message, setMessage] = useState("");

  async function replaceWithSample() {
    const { agreements, periods } = await loadAgreementRecords(services);
    if (agreements.length + periods.length > 0 && !window.confirm("Replace the saved records?"))
      return;
    setMessage("Loading…");
    await loadSampleStylist(services).then(
      () => window.location.reload(),
      (error) => setMessage(error.message),
    );
  }

  async function queueDocument({ label, createFile }) {
    queuePickedFile(await createFile(createSamplePeriod(0)));
    setMessage(
      `${label} is ready. The next photo or file that you choose in Import will be this one.`,
    );
  }

  async function downloadDocument({ createFile }) {
    const file = await createFile(createSamplePeriod(0));
    await downloadFile({ uri: URL.createObjectURL(file), name: file.name });
  }

  return (
    <>
      <h2>Sample data</h2>
      <button onClick={replaceWithSample}>Load the sample stylist</button>
      <h2>Sample documents</h2>
      {SAMPLE_DOCUMENTS.map((sample) => (
        <div key={sample.label} className="row">
          <span>{sample.label}</span>
          <button aria-label={`Use ${sample.label}`} onClick={() => queueDocument(sample)}>
            Use
          </button>
          <button aria-label={`Download ${sample.label}`} onClick={() => downloadDocument(sample)}>
            Download
          </button>
        </div>
      ))}
      <p aria-live="polite">{message}</p>
      <h2>Stand-ins</h2>
      {Object.entries(SWITCHES).map(([name, { label, values }]) => (
        <label key={name} className="row">
          <span>{label}</span>
          <select
            defaultValue={getSwitch(name)}
            onChange={(event) => changeSwitch(name, event.target.value)}
          >
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </>
  );
}
