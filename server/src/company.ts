import qrcode from 'qrcode';
import { formatInvitation, formatSyncCode } from '../../src/domain/syncCode';
import { nameKey, TEXT_LIMITS, tidyLine } from '../../src/domain/text';
import { newCode } from './codes';
import { createCompany, listCompanies, setCode, writeSetting } from './companies';
import { Postgres, PostgresFailure } from './postgres';
import { quit, readSettings } from './settings';

const USAGE = `Usage: npm run company -- COMMAND

  create "Name"       Start a company, and print its sync code
  list                Show every company
  rotate COMPANY      Replace a company's sync code. Phones keep their records
  reset-pin COMPANY   Clear a forgotten manager PIN

COMPANY is a name, or a number from the list.`;

const COMMANDS = new Map([
  ['create', create],
  ['list', list],
  ['rotate', rotate],
  ['reset-pin', resetPin],
]);

const [commandName = '', ...words] = process.argv.slice(2);
const subject = tidyLine(words.join(' '));
const command = COMMANDS.get(commandName) ?? quit(USAGE);
if (command !== list && subject === '') quit(USAGE);

const settings = readSettings();
const postgres = new Postgres(settings.DATABASE_URL);

async function printInvitation(code: string): Promise<void> {
  const address = settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
  const invitation = formatInvitation({ address, code });
  console.log(`\n${await qrcode.toString(invitation, { type: 'terminal', small: true })}`);
  console.log(`Sync code: ${formatSyncCode(code)}\nServer:    ${address}\n`);
  console.log('Keep the code safe: it opens the whole journal, and cannot be shown again.');
  if (!settings.PUBLIC_URL)
    console.log('PUBLIC_URL is not set, so the QR code names an address on this machine only.');
}

const companiesCalled = async (name: string) =>
  (await listCompanies(postgres.query)).filter(each => nameKey(each.name) === nameKey(name));

async function find(given: string) {
  const numbered = (await listCompanies(postgres.query)).find(({ id }) => String(id) === given);
  if (numbered) return numbered;
  const [company, another] = await companiesCalled(given);
  if (another) quit(`Several companies are called "${given}". Use its number from the list.`);
  return company ?? quit(`There is no company "${given}". See: npm run company -- list`);
}

async function create(name: string): Promise<void> {
  if (name.length > TEXT_LIMITS.name) quit(`A name has at most ${TEXT_LIMITS.name} characters.`);
  if ((await companiesCalled(name)).length > 0)
    quit(`"${name}" already exists. For a new sync code, use rotate.`);
  const code = newCode();
  const id = await postgres.transaction(query => createCompany(query, name, code));
  console.log(`Created ${name}, company number ${id}.`);
  await printInvitation(code);
}

async function list(): Promise<void> {
  const companies = await listCompanies(postgres.query);
  if (companies.length === 0) return console.log('There are no companies yet.');
  console.log('Number       Rows  Last push (UTC)   Name');
  for (const { id, rowCount, lastPushAt, name } of companies) {
    const when = lastPushAt.toISOString().slice(0, 16).replace('T', ' ');
    console.log(`${String(id).padStart(6)} ${String(rowCount).padStart(10)}  ${when}  ${name}`);
  }
}

async function rotate(given: string): Promise<void> {
  const { id, name } = await find(given);
  const code = newCode();
  await setCode(postgres.query, id, code);
  console.log(`The old code of ${name} no longer works. Enter this one on each phone.`);
  await printInvitation(code);
}

async function resetPin(given: string): Promise<void> {
  const { id, name } = await find(given);
  await postgres.transaction(query => writeSetting(query, id, 'managerPinHash', null));
  console.log(`${name} now has no manager PIN. Sync a phone, then set a new one in its Settings.`);
}

await command(subject).catch((error: Error) =>
  quit(
    error instanceof PostgresFailure
      ? `PostgreSQL is unavailable (${error.message}). Check DATABASE_URL.`
      : error.message,
  ),
);
await postgres.close();
