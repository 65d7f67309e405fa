import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRevealOnFailedSave } from '../../components/forms/Field';
import { Notice } from '../../components/Notice';
import { refusalMessage } from '../../i18n/words';
import type { Refusal } from '../../services/refusal';
import type { Tone } from '../../theme';

interface RefusalNoticeProps {
  refusal: Refusal;
  tone?: Tone;
  /** The ways out. */
  children: ReactNode;
}

/** Why a line cannot be saved. A failed save scrolls to it. */
export function RefusalNotice({ refusal, tone = 'danger', children }: RefusalNoticeProps) {
  return (
    <View ref={useRevealOnFailedSave(true)} collapsable={false}>
      <Notice tone={tone} text={refusalMessage(refusal)}>
        {children}
      </Notice>
    </View>
  );
}
