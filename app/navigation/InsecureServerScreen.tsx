import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fill } from '@/components/ui/Row';
import { PALETTE } from '@/constants/palette';
import { useAppFonts } from '@/hooks/useAppFonts';
import { PaletteContext } from '@/hooks/usePalette';
import { i18n } from '@/locales/i18n';
import { getDeviceLanguage } from '@/services/session/preferences';

/** The root component of a release that has no https:// server address. It starts no session and sends no request. */
export function InsecureServerScreen(): ReactElement {
  const t = i18n.getFixedT(getDeviceLanguage());
  const palette = PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const canRenderText = useAppFonts();

  return (
    <PaletteContext value={palette}>
      <Fill style={{ backgroundColor: palette.background }}>
        {canRenderText && (
          <EmptyState
            icon="lock-open-outline"
            tone="danger"
            title={t('shell.insecureServer.title')}
            message={t('shell.insecureServer.message')}
          />
        )}
      </Fill>
    </PaletteContext>
  );
}
