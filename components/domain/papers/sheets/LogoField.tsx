import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LogoTile } from '@/components/domain/papers/LogoTile';
import { PicturePicker } from '@/components/domain/picture/PicturePicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconAction } from '@/components/ui/IconAction';
import { palette, space } from '@/constants/tokens';
import { showUndoToast } from '@/hooks/app/toastStore';
import type { PaperLogo } from '@/lib/paper/paper';
import type { PictureNode } from '@/lib/richText/types';

export interface LogoFieldProps {
  logo: PaperLogo | null;
  maxWidthPt: number;
  onChange: (logo: PaperLogo | null) => void;
}

/** Adds, changes or removes the logo that prints beside the school's name. */
export function LogoField({ logo, maxWidthPt, onChange }: LogoFieldProps): ReactNode {
  const { t } = useTranslation('papers');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function submitPicture({ filePath, widthPt, heightPt }: PictureNode['attrs']): void {
    setIsPickerOpen(false);
    onChange({ filePath, aspectRatio: widthPt / heightPt });
  }

  function removeLogo(): void {
    onChange(null);
    showUndoToast(t('details.logoRemoved'), () => onChange(logo));
  }

  return (
    <FieldFrame label={t('details.logo')}>
      <View style={styles.row}>
        {logo && <LogoTile logo={logo} />}
        <ActionButton
          variant="tinted"
          isCompact
          icon="image-outline"
          label={t(logo ? 'details.changeLogo' : 'details.addLogo')}
          onPress={() => setIsPickerOpen(true)}
        />
        {logo && (
          <IconAction
            icon="trash-outline"
            size="md"
            color={palette.muted}
            label={t('details.removeLogo')}
            onPress={removeLogo}
          />
        )}
      </View>
      {isPickerOpen && (
        <PicturePicker
          title={t('details.logo')}
          maxWidthPt={maxWidthPt}
          onSubmit={submitPicture}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
