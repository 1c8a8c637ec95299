import { serializeBackup } from "@/domain/backup";

import { buildEntry, buildPlan, buildProfile, NOW } from "./builders";

export function buildBackup(tables = {}) {
  return {
    createdAt: NOW.toISOString(),
    tables: {
      profile: [buildProfile()],
      plans: [buildPlan()],
      foods: [],
      meals: [],
      entries: [buildEntry()],
      stoolLogs: [],
      checkIns: [],
      ...tables,
    },
  };
}

export function buildPickedFile(text = serializeBackup(buildBackup())) {
  return { name: "backup.json", sizeBytes: text.length, readText: async () => text };
}
