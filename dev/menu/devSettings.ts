import { z } from "zod";

import { ENTITLEMENT_PRESETS } from "../fakes/createFakeBilling";
import { CAMERA_STATES } from "../fakes/createFakeCamera";
import { NETWORK_MODES } from "../fakes/simulateNetwork";

/** The developer menu's settings, which are also the browser preview's URL parameters. */
export const devSettingsSchema = z.object({
  entitlement: z.enum(ENTITLEMENT_PRESETS).default("free"),
  store: z.enum(["online", "unreachable"]).default("online"),
  network: z.enum(NETWORK_MODES).default("online"),
  camera: z.enum(CAMERA_STATES).default("granted"),
  /** `failing` rejects each attempt to open the journal. */
  database: z.enum(["working", "failing"]).default("working"),
  /** The number of days that the app's clock runs ahead of the device's. */
  days: z.coerce.number().int().default(0),
  /** The lookup API's address. An empty one selects the fake `FoodSource`. */
  api: z.string().default(process.env.EXPO_PUBLIC_LOOKUP_API_URL ?? ""),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

export const DEFAULT_DEV_SETTINGS = devSettingsSchema.parse({});
