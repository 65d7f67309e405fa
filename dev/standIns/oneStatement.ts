/** The phone's driver silently drops all but the first statement of a string, so stand-ins refuse. */
export function requireOneStatement(statement: string): void {
  if (/;\s*\S/.test(statement)) throw new Error(`More than one statement: ${statement}`);
}
