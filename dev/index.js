import { registerRootComponent } from "expo";

import { App } from "../src/App";
import { navigationRef } from "../src/helpers/navigationRef";
import { browserFiles } from "./browserFiles";
import { connectBrowserPush } from "./browserPush";
import { createBrowserTransport } from "./browserTransport";
import { createControls } from "./controls";
import demoLogins from "./demo/logins.json";
import { createFakeServices } from "./fakeServices";

const controls = createControls();
const services = {
  // sessionStorage is separate for each window, so each window acts as one phone.
  ...createFakeServices(controls, window.sessionStorage),
  ...createBrowserTransport(controls),
  files: browserFiles,
};

connectBrowserPush(services.pushGateway, controls);
window.preview = { controls, navigationRef };
window.parent.onPreviewStart?.(controls, demoLogins);

registerRootComponent(() => <App services={services} />);
