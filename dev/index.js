import { registerRootComponent } from "expo";
import { useState } from "react";
import { createPortal } from "react-dom";
import App from "../App";
import DevPanel from "./panel/DevPanel";
import { createBrowserServices } from "./services/createBrowserServices";

const services = createBrowserServices();

function BrowserRoot() {
  const [appServices, setAppServices] = useState(null);
  return (
    <>
      <App services={services} onStart={setAppServices} />
      {appServices &&
        createPortal(<DevPanel services={appServices} />, document.getElementById("dev-panel"))}
    </>
  );
}

registerRootComponent(BrowserRoot);
