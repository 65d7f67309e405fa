import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { BlankSlate } from '../components/lists/BlankSlate';
import { CylinderGlyph } from '../components/records/CylinderGlyph';
import { t } from '../i18n';
import { COLUMN, GUTTER, themedStyles } from '../theme';
import type { StartupFailure } from './useSession';

function Centred({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

export function Opening() {
  return (
    <Centred>
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <CylinderGlyph refrigerantId="r410a" level={0.7} height={96} />
      </View>
    </Centred>
  );
}

function Trouble({ title, body, onRetry }: { title: string; body: string; onRetry: () => void }) {
  return (
    <Centred>
      <BlankSlate
        icon="book-alert-outline"
        tone="danger"
        title={title}
        body={body}
        action={{ title: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Centred>
  );
}

export function WouldNotOpen({
  failure,
  onRetry,
}: {
  failure: StartupFailure;
  onRetry: () => void;
}) {
  return (
    <Trouble
      title={t('common.startup.failed')}
      body={t(`common.startup.${failure}Body`)}
      onRetry={onRetry}
    />
  );
}

export function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Trouble
      title={t('common.startup.crashed')}
      body={t('common.startup.crashedBody')}
      onRetry={resetErrorBoundary}
    />
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  column: { ...COLUMN, alignItems: 'center', padding: GUTTER },
}));
