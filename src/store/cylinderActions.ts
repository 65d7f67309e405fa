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
import type { Service } from '../services/service';
import { api, createPreviewEndpoint, createReadEndpoint, createSaveEndpoint } from './api';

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

const saveAction = <Action extends CylinderAction>(
  journal: Journal,
  { action, input }: ActionRequest<Action>,
) => services[action](journal, input);

const previewAction = <Action extends CylinderAction>(
  journal: Journal,
  { action, input }: ActionRequest<Action>,
) => services[action].preview(journal, input);

export const { useActionPreviewQuery, useSaveActionMutation, useRecipientsQuery } =
  api.injectEndpoints({
    endpoints: build => ({
      actionPreview: build.query(createPreviewEndpoint(previewAction<CylinderAction>)),
      saveAction: build.mutation(createSaveEndpoint(saveAction<CylinderAction>)),
      recipients: build.query(createReadEndpoint(listRecipients)),
    }),
  });
