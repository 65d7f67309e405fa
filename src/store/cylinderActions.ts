import { listRecipients } from '../database/cylinderChoices';
import type { When } from '../domain/ledger/timing';
import {
  changeGas,
  markEmpty,
  retireCylinder,
  returnCylinder,
  sendForReclamation,
  transferCylinder,
  weighCylinder,
  type ActionOutcome,
} from '../services/cylinderActions';
import type { Journal } from '../services/journal';
import { Refused, type Refusal } from '../services/refusal';
import type { Service } from '../services/service';
import { api, createJournalEndpoint, createReadEndpoint, createSaveEndpoint } from './api';

const SERVICES = {
  weigh: weighCylinder,
  transfer: transferCylinder,
  return: returnCylinder,
  reclaim: sendForReclamation,
  empty: markEmpty,
  retire: retireCylinder,
  gas: changeGas,
};

export type CylinderAction = keyof typeof SERVICES;

type Occasion = When & { cylinderId: string };

/** What each action asks for, besides which cylinder and when. */
export type ActionFields = {
  [Action in CylinderAction]: Omit<Parameters<(typeof SERVICES)[Action]>[1], keyof Occasion>;
};

interface ActionRequest<Action extends CylinderAction = CylinderAction> {
  action: Action;
  input: ActionFields[Action] & Occasion;
}

const services: {
  [Action in CylinderAction]: Service<ActionFields[Action] & Occasion, ActionOutcome>;
} = SERVICES;

const save = <Action extends CylinderAction>(
  journal: Journal,
  { action, input }: ActionRequest<Action>,
) => services[action](journal, input);

/** A refusal is an answer here, not an error, so that it stays in sight until the next one is in. */
async function preview<Action extends CylinderAction>(
  journal: Journal,
  { action, input }: ActionRequest<Action>,
): Promise<{ outcome?: ActionOutcome; refusal?: Refusal }> {
  try {
    return { outcome: await services[action].preview(journal, input) };
  } catch (error) {
    if (error instanceof Refused) return { refusal: error.refusal };
    throw error;
  }
}

export const { useActionPreviewQuery, useSaveActionMutation, useRecipientsQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      actionPreview: build.query(createJournalEndpoint(preview<CylinderAction>)),
      saveAction: build.mutation(createSaveEndpoint(save<CylinderAction>)),
      recipients: build.query(createReadEndpoint(listRecipients)),
    }),
  });
