import { requestCodeRequestSchema } from '@porchplate/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequestCodeMutation } from '../../../api/auth';
import { Button } from '../../../components/Button';
import { Gradient } from '../../../components/Gradient';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useLanguage } from '../../../i18n/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { createStyles, RADIUS, SPACING } from '../../../theme';
import { OperatorLinks } from '../components/OperatorLinks';
import { SignInHero } from '../components/SignInHero';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const paddingBottom = useBottomInset() + SPACING.sm;
  const endReason = useAppSelector(state => state.session.endReason);
  const getErrorMessage = useErrorMessage();
  const [requestCode] = useRequestCodeMutation();
  const { control, handleSubmit, setError, formState } = useSchemaForm(requestCodeRequestSchema, { email: '' });
  const scrollView = useRef<ScrollView>(null);
  const [wasFieldFocused, setWasFieldFocused] = useState(false);

  const submit = handleSubmit(async ({ email }) => {
    const { error } = await requestCode({ email, language });
    if (error) {
      setError('email', { message: getErrorMessage(error) });
    } else {
      navigation.navigate('CodeEntry', { email });
    }
  });

  return (
    <Screen>
      <Column isFlexible style={{ paddingTop: insets.top }}>
        <Gradient />
        {/* The keyboard shrinks the scroll view, and its end holds the field and the button. */}
        <ScrollView
          ref={scrollView}
          onLayout={() => wasFieldFocused && scrollView.current?.scrollToEnd()}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <SignInHero />
          <Column gap="lg" style={[styles.form, { paddingBottom }]}>
            {endReason === 'account_deleted' && (
              <Notice tone="success" icon="check-circle-outline" message={t('safety.deletion.done')} />
            )}
            {endReason === 'expired' && (
              <Notice tone="info" icon="information-outline" message={t('auth.signIn.sessionExpired')} />
            )}
            <Column gap="xs">
              <Text variant="title" role="heading">
                {t('auth.signIn.title')}
              </Text>
              <Text color="textMuted">{t('auth.signIn.message')}</Text>
            </Column>
            <FormTextField
              control={control}
              name="email"
              label={t('auth.signIn.emailLabel')}
              placeholder={t('auth.signIn.emailPlaceholder')}
              icon="email-outline"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onFocus={() => setWasFieldFocused(true)}
              onSubmitEditing={() => submit()}
            />
            <Button label={t('auth.signIn.submit')} onPress={submit} isLoading={formState.isSubmitting} />
            <OperatorLinks />
          </Column>
        </ScrollView>
      </Column>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  content: { flexGrow: 1 },
  form: {
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
