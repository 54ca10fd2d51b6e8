import { signInSchema, signUpSchema } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSession } from '@/hooks/useSession';
import { Button } from '../kit/Button';
import { PasswordField } from '../kit/form/PasswordField';
import { SubmitButton } from '../kit/form/SubmitButton';
import { TextField } from '../kit/form/TextField';
import { useSubmit } from '../kit/form/useSubmit';
import { useZodForm } from '../kit/form/useZodForm';
import { EmailField } from './EmailField';

const PURPOSES = {
  signIn: {
    schema: signInSchema,
    password: { autoComplete: 'current-password' },
    button: { label: 'Sign in', icon: 'log-in-outline' },
    other: { label: 'Create an account', page: 'SignUp' },
  },
  signUp: {
    schema: signUpSchema,
    password: { autoComplete: 'new-password', hint: 'At least 8 characters.' },
    button: { label: 'Sign up', icon: 'person-add-outline' },
    other: { label: 'I already have an account', page: 'SignIn' },
  },
} as const;

interface Props {
  purpose: keyof typeof PURPOSES;
  email?: string;
  inviteCode?: string;
}

export function CredentialsForm({ purpose, email = '', inviteCode = '' }: Props) {
  const { schema, password, button, other } = PURPOSES[purpose];
  const navigation = useNavigation();
  const session = useSession();
  const [invited, setInvited] = useState(inviteCode !== '');
  const form = useZodForm(schema, { email, password: '', inviteCode });
  const submit = useSubmit(form, session[purpose]);

  const openOther = () => {
    const typed = form.getValues();
    const params = { email: typed.email || undefined, inviteCode: typed.inviteCode || undefined };
    navigation.navigate(other.page, params, { pop: true });
  };

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...password}
      />
      {invited && (
        <TextField
          control={form.control}
          name="inviteCode"
          label="Invitation code"
          kind="verbatim"
          icon="ticket-outline"
          hint="From the invitation that the owner sent you."
          onSubmitEditing={submit}
        />
      )}
      <View className="gap-3 pt-2">
        <SubmitButton control={form.control} onPress={submit} {...button} />
        <Button variant="secondary" label={other.label} onPress={openOther} />
        <View className="-mx-3 flex-row flex-wrap justify-center">
          {purpose === 'signIn' && (
            <Button
              variant="link"
              label="Forgot password?"
              onPress={() => navigation.navigate('Reset', { email: form.getValues('email') || undefined })}
            />
          )}
          {!invited && <Button variant="link" label="I was invited" onPress={() => setInvited(true)} />}
        </View>
      </View>
    </>
  );
}
