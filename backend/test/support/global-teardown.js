export default function tearDown() {
  globalThis.postgres.stop();
}
