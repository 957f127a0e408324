import { registerRootComponent } from "expo";
import App from "./App";
import { createPhoneServices } from "./phone/createPhoneServices";

const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
