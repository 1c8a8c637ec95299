import which from "which";

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-quic",
    "--disable-sync",
  ],
};
