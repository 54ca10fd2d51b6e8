import { useState } from 'react';
import { View } from 'react-native';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import { Button } from '@/components/kit/Button';
import { Notice } from '@/components/kit/Notice';
import { useDialogs } from '@/components/kit/useDialogs';
import type { PageProps } from '@/navigation/routes';

export function ResetScreen({ route: { params }, navigation }: PageProps<'Reset'>) {
  const { notify } = useDialogs();
  const [sentTo, setSentTo] = useState<string>();
  const [typingCode, setTypingCode] = useState(false);
  const hasCode = typingCode || Boolean(params?.code);
  const email = sentTo ?? params?.email;
  const backToSignIn = () => navigation.popTo('SignIn', { email });

  const onSent = (address: string) => {
    setSentTo(address);
    setTypingCode(true);
  };
  const onChanged = () => {
    notify('Password changed. Sign in with the new one.');
    backToSignIn();
  };
  const askAgain = () => {
    navigation.setParams({ code: undefined });
    setTypingCode(false);
  };

  return (
    <AuthFrame
      title="Reset password"
      lead={hasCode ? 'This signs you out on every other device.' : 'We will e-mail you a link and a code.'}
    >
      {hasCode && sentTo ? (
        <Notice
          kind="success"
          message={`If ${sentTo} has an account, a message is on its way. Open its link, or enter its code here. If none comes, ask whoever runs your server.`}
        />
      ) : null}
      {hasCode ? (
        <NewPasswordForm key={params?.code} code={params?.code ?? ''} onChanged={onChanged} />
      ) : (
        <ResetRequestForm email={email ?? ''} onSent={onSent} />
      )}
      <View className="-mx-3 flex-row flex-wrap justify-center">
        <Button variant="link" label="Back to sign in" onPress={backToSignIn} />
        {hasCode ? (
          <Button variant="link" label="Get a new code" onPress={askAgain} />
        ) : (
          <Button variant="link" label="I have a code" onPress={() => setTypingCode(true)} />
        )}
      </View>
    </AuthFrame>
  );
}
