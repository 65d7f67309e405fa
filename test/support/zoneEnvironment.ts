import { TestEnvironment } from 'jest-environment-node';

/**
 * A test's `process.env` is a copy, so setting TZ in it does nothing. This environment runs outside
 * the sandbox and can set the real one. Tests reach it through `timeZone.ts`.
 */
export default class ZoneEnvironment extends TestEnvironment {
  override async setup() {
    await super.setup();
    const machineZone = process.env.TZ;
    this.global.setTimeZone = (zone = machineZone) => {
      if (zone === undefined) delete process.env.TZ;
      else process.env.TZ = zone;
    };
  }
}
