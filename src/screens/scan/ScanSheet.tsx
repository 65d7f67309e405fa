import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/Notice';
import { Footer } from '../../components/SafeFrame';
import { useOpenSheet, type SheetProps } from '../../components/sheets/SheetHost';
import { useBackButton } from '../../hooks/useBackButton';
import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { CameraPane } from './CameraPane';
import { TagPanel } from './TagPanel';
import { useCodeReader } from './useCodeReader';

/** What to tell the person about a code, while the camera stays open for the next one. */
export interface Remark {
  tone: Tone;
  text: string;
}

interface ScanRequest {
  title?: string;
  aim?: string;
  /** For a code that is not a cylinder's tag, and so is typed elsewhere. */
  cameraOnly?: boolean;
  /** Looks at each code first. With a remark, scanning goes on. With none, the code is the result. */
  review?: (code: string) => Promise<Remark | undefined>;
  /** The title of a button that ends a run of scans. */
  finish?: string;
}

function ScanSheet({
  title = t('scan.title'),
  aim = t('scan.aim'),
  cameraOnly,
  review,
  finish,
  close,
}: ScanRequest & SheetProps<string>) {
  const [remark, setRemark] = useState<Remark>();
  const { sight, read } = useCodeReader(async code => {
    const next = await review?.(code);
    if (next) setRemark(next);
    else close(code);
  });
  useBackButton(() => close());

  const notice = remark && <Notice {...remark} />;
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => close()}
      style={StyleSheet.absoluteFill}
    >
      <CameraPane inFront title={title} aim={aim} onSight={sight} onClose={close}>
        {cameraOnly ? (
          <Footer>{notice}</Footer>
        ) : (
          <TagPanel
            onTag={read}
            footer={finish && <Button icon="check" title={finish} onPress={close} />}
          >
            {() => notice}
          </TagPanel>
        )}
      </CameraPane>
    </View>
  );
}

/** Opens the camera over a form, and gives the code that was read or typed. */
export function useScanCode() {
  const openSheet = useOpenSheet();
  return (request: ScanRequest = {}) => openSheet(ScanSheet, request);
}
