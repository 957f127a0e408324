// Each switch is a query parameter of the page's address. Its first value is the default.
export const SWITCHES = {
  store: { label: "Store", values: ["normal", "slow", "unavailable", "refused", "lapsed"] },
  camera: { label: "Camera", values: ["allowed", "denied"] },
  ocr: { label: "Recognition", values: ["real", "fixed", "empty", "failing", "stalled"] },
  ad: { label: "Ad slot", values: ["normal", "slow", "throwing"] },
  capture: { label: "Page capture", values: ["normal", "failing"] },
  disk: { label: "Disk", values: ["normal", "full"] },
};

export function getSwitch(name) {
  return new URLSearchParams(window.location.search).get(name) ?? SWITCHES[name].values[0];
}

export function setSwitch(name, value) {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  window.history.replaceState(null, "", url);
}
