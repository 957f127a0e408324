export function createNativeError(code) {
  return Object.assign(new Error(`Native failure in /data/app: {"code":"${code}"}`), { code });
}
