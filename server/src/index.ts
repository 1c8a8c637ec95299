export { parseConfig, type ServerConfig } from "./config.ts";
export { importFoods } from "./import/importFoods.ts";
export { prepareCatalog } from "./import/prepareCatalog.ts";
export { type RunningServer, startServer } from "./startServer.ts";
export { importFile, type ImportFormat } from "./import/importFile.ts";
