import { serveWebExport } from "../../../dev/browser/serveWebExport";

export default async function startServer() {
  const server = await serveWebExport();
  process.env.CHAIRTALLY_URL = server.url;
  return server.close;
}
