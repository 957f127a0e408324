import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";

const DEV_DIRECTORY = path.dirname(__dirname);

// Builds the browser entry and serves it on a free loopback port.
export async function serveWebExport() {
  execFileSync(
    process.execPath,
    [path.join(DEV_DIRECTORY, "runExpo.cjs"), "export", "--platform", "web", "--no-minify"],
    { stdio: ["ignore", "ignore", "inherit"] },
  );
  const server = createServer(sirv(path.join(DEV_DIRECTORY, "dist"), { etag: true })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
