import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, useToast } from '../../components/common';
import { selectLanguage } from '../../i18n/i18n';
import { type CodePurpose, requestCode } from '../../services/api/accountApi';
import { useServices } from '../../store/hooks';

/** A new code replaces the previous one, so the first message gets time to arrive. */
const RESEND_DELAY_MS = 30_000;

interface Props {
  purpose: CodePurpose;
  email: string;
}

export function ResendCodeButton({ purpose, email }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const { api } = useServices();
  const { showToast, showError } = useToast();
  const [isWaiting, setIsWaiting] = useState(true);

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const timeoutId = setTimeout(() => setIsWaiting(false), RESEND_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    setIsWaiting(true);
    try {
      await requestCode(api, purpose, { email, language: selectLanguage(i18n.languages) });
      showToast({ message: t('auth.codeResent') });
    } catch (error) {
      setIsWaiting(false);
      showError(error);
    }
  }

  return (
    <>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('auth.resendHint')}
      </AppText>
      <Button
        label={t('auth.resendCode')}
        variant="text"
        isDisabled={isWaiting}
        onPress={resendCode}
      />
    </>
  );
}
