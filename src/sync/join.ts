import type { Db } from '../database/connection';
import { restartJournal } from '../database/open';
import { readSetting } from '../database/settings';
import { beginJoining, hasOwnRecords, readAllegiance, readBacklog } from '../database/syncState';
import { hostOf, readServerAddress, type Invitation } from '../domain/syncCode';
import type { Company } from '../domain/wire';
import type { SyncAccess } from '../platform';
import type { Journal } from '../services/journal';
import { isUnlocked, lockManager } from '../services/managerLock';
import { refuse } from '../services/refusal';
import { SyncFailure } from './client';
import { newBookmark, storedBookmark, storedMembership } from './stored';

/** What taking a code would do that the person must first agree to. */
export type JoinQuestion = 'addRecords' | 'switchCompany';

export interface JoinRequest extends Invitation {
  agreedTo?: JoinQuestion;
}

export interface JoinOutcome {
  companyName: string;
  /** Null once the phone has joined. */
  question: JoinQuestion | null;
}

/** Asks the server whose code this is. Nothing of the phone's is sent. */
export async function findCompany(access: SyncAccess, invitation: Invitation): Promise<Company> {
  if ('problem' in readServerAddress(invitation.address)) refuse('invalid', {}, 'address');
  try {
    const reply = await access.connect(invitation).pull({ since: null, seen: null, limit: 1 });
    if ('reset' in reply) throw new SyncFailure('strangeReply');
    return reply.company;
  } catch (error) {
    if (!(error instanceof SyncFailure)) throw error;
    const kind = error.kind === 'tooLarge' ? 'strangeReply' : error.kind;
    const field = kind === 'badCode' || kind === 'throttled' ? 'code' : undefined;
    return refuse(`join_${kind}`, { host: hostOf(invitation.address) }, field);
  }
}

async function questionBefore(journal: Journal, db: Db, company: Company) {
  const { companyId } = await readAllegiance(db);
  if (companyId === null) return (await hasOwnRecords(db)) ? 'addRecords' : null;
  if ((await readBacklog(db)).waiting > 0) refuse('join_changesWaiting', { company: company.name });
  // With no PIN there is none to ask for, and making one would itself be a change waiting.
  if (!isUnlocked(journal) && (await readSetting(db, 'managerPinHash')) !== null)
    refuse('needsPin');
  return 'switchCompany';
}

/**
 * Makes the journal the company's and keeps the code, or gives the question to ask first. The
 * journal changes before the code, so a crash between them leaves a phone that asks for its code.
 */
export async function enrol(
  journal: Journal,
  company: Company,
  { address, code, agreedTo }: JoinRequest,
): Promise<JoinQuestion | null> {
  const { database, storage } = journal;
  if ((await database.read(readAllegiance)).companyId !== company.id) {
    const unanswered = await database.write(async db => {
      const question = await questionBefore(journal, db, company);
      if (question !== null && question !== agreedTo) return question;
      if (question === 'switchCompany') await restartJournal(db);
      await beginJoining(db, company.id);
      return null;
    });
    if (unanswered) return unanswered;
    lockManager(journal);
    const { journalId } = await database.read(readAllegiance);
    await storedBookmark.write(storage, newBookmark(journalId));
  }
  await storedMembership.write(storage, { address, code, companyId: company.id });
  return null;
}
