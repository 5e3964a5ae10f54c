import { LIMITS } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useVerifyCodeMutation } from '../../../api/auth';
import { toRequestError } from '../../../api/requestError';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Illustration } from '../../../components/Illustration';
import { Column } from '../../../components/Layout';
import { Screen, ScreenBody, ScreenFooter } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useLanguage } from '../../../i18n/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { sessionStarted } from '../../../store/sessionSlice';
import { CodeInput } from '../components/CodeInput';
import { ResendButton } from '../components/ResendButton';

/** On a shorter screen the illustration would push the code under the keyboard. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 780;

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const [verifyCode, { error, isLoading, reset }] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForIllustration = height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION;

  async function submitCode(completeCode: string): Promise<void> {
    const { data } = await verifyCode({ email, code: completeCode, language });
    if (data) {
      dispatch(preferencesChanged({ mode: data.user?.isChef ? 'chef' : 'customer' }));
      dispatch(sessionStarted(data.token));
    }
  }

  function changeCode(newCode: string): void {
    if (isLoading || newCode === code) {
      return;
    }
    reset();
    setCode(newCode);
    if (newCode.length === LIMITS.signInCodeLength) {
      submitCode(newCode);
    }
  }

  return (
    <Screen header={<StackHeader title={t('auth.code.header')} />}>
      <ScreenBody>
        <Column gap="sm" align="center">
          {hasRoomForIllustration && <Illustration name="envelope" size={88} />}
          <Text variant="title" align="center" role="heading">
            {t('auth.code.title')}
          </Text>
          <Text color="textMuted" align="center">
            {t('auth.code.message', { email })}
          </Text>
        </Column>
        <CodeInput code={code} isInvalid={toRequestError(error).code === 'invalid_code'} onChange={changeCode} />
        <FieldError message={error && getErrorMessage(error)} />
        <ResendButton email={email} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('auth.code.submit')}
          onPress={() => submitCode(code)}
          isLoading={isLoading}
          isDisabled={code.length < LIMITS.signInCodeLength}
          requiresConnection
        />
      </ScreenFooter>
    </Screen>
  );
}
