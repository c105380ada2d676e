export default function stopServers() {
  globalThis.standIns.forEach(({ stop }) => stop());
}
