import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../buttons/Button';
import { Split } from '../layout';
import { Notice } from '../Notice';
import type { Submission } from './useSubmit';

export interface FormFrameProps {
  title: string;
  submission: Submission;
  /** The main button. */
  action: Pick<ButtonProps, 'title' | 'icon' | 'kind' | 'unavailable'>;
  /** A running total, beside the main button. */
  summary?: ReactNode;
  children: ReactNode;
}

export function SaveBar({
  submission,
  action,
  summary,
}: Omit<FormFrameProps, 'title' | 'children'>) {
  return (
    <>
      {submission.problem !== null && <Notice tone="danger" text={submission.problem} />}
      <Split>
        {summary}
        <Button {...action} busy={submission.isSaving} onPress={submission.submit} />
      </Split>
    </>
  );
}
