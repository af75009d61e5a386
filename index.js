import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { nativeServices } from "./src/device";

registerRootComponent(() => <App services={nativeServices} />);
