import { useState } from "react";

import type { DevEnvironment } from "../menu/createDevEnvironment";
import { DevMenu } from "../menu/DevMenu";

/**
 * The page of a wide window: the app in a phone-sized frame, beside the developer menu. The frame
 * is an iframe, so that the app's window dimensions and modals are a phone's too.
 */
export function Workbench() {
  const [environment, setEnvironment] = useState<DevEnvironment>();
  return (
    <div className="workbench">
      <iframe
        title="Understory"
        src="/?framed"
        onLoad={(event) => setEnvironment(event.currentTarget.contentWindow?.preview)}
      />
      <aside>{environment && <DevMenu environment={environment} />}</aside>
    </div>
  );
}
