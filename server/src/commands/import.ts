import { resolve } from "node:path";
import { SingleBar } from "cli-progress";
import { parseConfig } from "../config.ts";
import { formatReport } from "../import/formatReport.ts";
import { IMPORT_FORMATS, importFile, isImportFormat } from "../import/importFile.ts";
import { prepareCatalog } from "../import/prepareCatalog.ts";
import { runCommand } from "./runCommand.ts";

const USAGE = `Usage: npm run catalog:import -- <${IMPORT_FORMATS.join("|")}> <file>`;

await runCommand(async () => {
  const [format = "", file, ...extraArguments] = process.argv.slice(2);
  if (file === undefined || extraArguments.length > 0) throw new Error(USAGE);
  if (!isImportFormat(format)) throw new Error(`Unknown format "${format}". ${USAGE}`);

  const { databaseUrl } = parseConfig(process.env);
  // npm runs scripts from the repository root, and sets INIT_CWD to the caller's directory.
  const path = resolve(process.env.INIT_CWD ?? "", file);

  const progressBar = new SingleBar({
    format: "[{bar}] {percentage}% | {duration_formatted} | {step}",
    barsize: 20,
    noTTYOutput: true,
    notTTYSchedule: 5000,
  });
  progressBar.start(1, 0, { step: "Preparing the database" });
  try {
    await prepareCatalog(databaseUrl);
    const report = await importFile(databaseUrl, format, path, (step, fraction) =>
      progressBar.update(fraction, { step }),
    );
    progressBar.update(1, { step: "Done" });
    progressBar.stop();
    console.log(formatReport(report));
  } catch (cause) {
    progressBar.stop();
    throw new Error(`Nothing was imported. ${(cause as Error).message}`, { cause });
  }
});
