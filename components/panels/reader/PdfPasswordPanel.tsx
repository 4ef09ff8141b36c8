import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconTile } from '@/components/ui/IconTile';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextField } from '@/components/ui/TextField';

import { ReaderScreen } from './ReaderScreen';

export interface PdfPasswordPanelProps {
  fileName: string;
  wasRejected: boolean;
  onSubmit: (password: string) => void;
}

/** Asks for the password of a PDF. */
export function PdfPasswordPanel({
  fileName,
  wasRejected,
  onSubmit,
}: PdfPasswordPanelProps): ReactNode {
  const { t } = useTranslation('reader');
  const [password, setPassword] = useState('');

  function submitPassword(): void {
    if (password !== '') onSubmit(password);
  }

  return (
    <ReaderScreen
      fileName={fileName}
      footer={
        <ActionButton
          label={t('pdf.unlock')}
          isDisabled={password === ''}
          onPress={submitPassword}
        />
      }
    >
      <FormScrollView>
        <SurfaceCard>
          <IconTile icon="lock-closed" variant="tinted" />
          <AppText role="heading" size="title" weight="medium">
            {t('pdf.passwordTitle')}
          </AppText>
          <TextField
            label={t('pdf.passwordLabel')}
            hint={t('pdf.passwordHint')}
            error={wasRejected && password === '' ? t('pdf.passwordWrong') : undefined}
            value={password}
            onChangeText={setPassword}
            secureTextEntry
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            returnKeyType="go"
            onSubmitEditing={submitPassword}
          />
        </SurfaceCard>
      </FormScrollView>
    </ReaderScreen>
  );
}
